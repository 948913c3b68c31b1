// Reads what `npm run make:places` writes. Places and terms stay lines of text,
// which the engine searches natively, so nothing is built before the first query.
import { remembered } from "../../../memo/remembered";
import index from "../data/placeIndex.json";
import { PLACE_LINES } from "../data/places";

const lineAt = (text, start) => text.slice(start, text.indexOf("\n", start));

/** A place is `{ name, area, zone, country, areaWords }`, and always the same object. */
const placeAt = remembered((position) => {
  const [name, within, country, region, zone] = lineAt(
    PLACE_LINES,
    position,
  ).split("|");
  const [countryName = "", countryWords] = index.countries[country] ?? [];
  return {
    name,
    area: within ? `${within}, ${countryName}` : countryName,
    zone: index.zones[zone][0],
    country,
    areaWords: ` ${index.regionWords[region] ?? ""} ${countryWords ?? ""} `,
  };
});

function* positionsOf(text, part) {
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1))
    yield at;
}

const termList = (texts) => {
  const textFor = (key) => texts[key[0]] ?? texts.other ?? "";
  const placeOfTerm = (text, start) =>
    placeAt(parseInt(lineAt(text, text.indexOf(" ", start)), 36));

  function* starting(key) {
    const text = textFor(key);
    for (const at of positionsOf(text, `\n${key}`)) yield placeOfTerm(text, at);
  }

  return {
    starting,
    exactly: (key) => starting(`${key} `),
    /** `pattern` is for the start of terms that have the same first letter as `key`. */
    *matching(key, pattern) {
      const text = textFor(key);
      for (const match of text.matchAll(new RegExp(`\n${pattern}`, "g")))
        yield placeOfTerm(text, match.index);
    },
  };
};

// Each list yields places, the likeliest first.

/** Abbreviations, states' codes and zones' names, which count only when whole. */
const CODES = termList(index.codes);
/** The names of cities, regions, countries and named times. */
export const NAMES = termList(index.names);
/** Later words of names, names in other languages, and a country's other zones. */
export const HINTS = termList(index.hints);

export function* byWholeName(key) {
  yield* CODES.exactly(key);
  yield* NAMES.exactly(key);
}

export const isCountryCalled = (country, key) =>
  index.countries[country]?.includes(key, 2) ?? false;

export function* placesIn(country) {
  for (const at of positionsOf(PLACE_LINES, `|${country}|`))
    yield placeAt(PLACE_LINES.lastIndexOf("\n", at) + 1);
}

/** Every zone, the most populous first, with the offsets that it had when it was bundled. */
export const ZONES = index.zones.map(([zone, position, ...offsets]) => ({
  zone,
  position,
  offsets,
}));

/** The place that one of `ZONES` is named after. */
export const namesakeOf = ({ position }) => placeAt(position);
