// The stored text of an entity: `{ version, data }` in JSON. Its format is
// `{ initial, shape, migrations }`.

const versionOf = ({ migrations }) => migrations.length + 1;

export const encode = (data, format) =>
  JSON.stringify({ version: versionOf(format), data });

/** The good `value` in a stored text, and whether it `isDamaged`; or that it `isNewer` than this app. */
export const decode = (text, format) => {
  const { initial, shape, migrations } = format;
  const unreadable = { value: initial, isDamaged: true };
  if (text === null) return { value: initial };
  try {
    const { version, data } = JSON.parse(text);
    if (version > versionOf(format)) return { isNewer: true };
    if (!Number.isInteger(version) || version < 1) return unreadable;

    const current = migrations
      .slice(version - 1)
      .reduce((older, migrate) => migrate(older), data);
    let isDamaged = false;
    const value = shape(current, () => (isDamaged = true));
    return value === undefined ? unreadable : { value, isDamaged };
  } catch {
    return unreadable;
  }
};
