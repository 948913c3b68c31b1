// A shape reads one stored value: `shape(data, onDropped)` returns what is good
// of it, or undefined if nothing is, and calls `onDropped` for each part left out.

const isObject = (data) =>
  typeof data === "object" && data !== null && !Array.isArray(data);

export const when = (isGood) => (data) => (isGood(data) ? data : undefined);

export const text = when((data) => typeof data === "string");
export const flag = when((data) => typeof data === "boolean");
export const timestamp = when(
  (data) => typeof data === "string" && Date.parse(data) >= 0,
);
export const currencyCode = when(
  (data) => typeof data === "string" && /^[A-Z]{3}$/.test(data),
);
export const oneOf = (values) => when((data) => values.includes(data));

export const orNull = (shape) => (data, onDropped) =>
  data === null ? null : shape(data, onDropped);

/** An object whose every value has one shape. */
export const mapOf = (shape) =>
  when(
    (data) =>
      isObject(data) &&
      Object.values(data).every((item) => shape(item) !== undefined),
  );

/** An object with these fields. One that has a default may be missing or bad. */
export const recordOf =
  (fields, defaults = {}) =>
  (data, onDropped) => {
    if (!isObject(data)) return undefined;
    const record = {};
    for (const [name, shape] of Object.entries(fields)) {
      const value = shape(data[name], onDropped);
      if (value === undefined && !(name in defaults)) return undefined;
      if (value === undefined && name in data) onDropped();
      record[name] = value === undefined ? defaults[name] : value;
    }
    return record;
  };

/** An array of the good items, each of them once. */
export const listOf =
  (shape, keyOf = (item) => item.id) =>
  (data, onDropped) => {
    if (!Array.isArray(data)) return undefined;
    const seen = new Set();
    const items = data
      .map((item) => shape(item, onDropped))
      .filter(
        (item) =>
          item !== undefined && !seen.has(keyOf(item)) && seen.add(keyOf(item)),
      );
    if (items.length < data.length) onDropped();
    return items;
  };
