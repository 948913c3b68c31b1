import { searchWords } from "../../../text/searchKey";
import { toAscii } from "../../../text/toAscii";
import { timelineOf } from "../rules/zoneRules";
import { ABBREVIATIONS, COUNTRIES, PLACES, ZONES } from "./placeIndex";

const OFFSET =
  /^(?:utc|gmt)?([+-])(?:(\d{1,2})(?::(\d{0,2})|(\d\d)|[.,](\d*))?)?$/i;

/** A test of offsets in minutes, if the query is one, such as "GMT+5:30", "+0530" or "UTC+5.5". */
const readOffset = (query) => {
  const match = toAscii(query).replace(/\s/g, "").match(OFFSET);
  if (!match) return undefined;
  const [, sign, hours, afterColon, joined, fraction] = match;
  const minutes = fraction
    ? String(Number(`0.${fraction}`) * 60)
    : (afterColon ?? joined ?? fraction ?? "00");
  return (offset) => {
    const size = sign === "-" ? -offset : offset;
    if (size < 0 || hours === undefined) return size >= 0;
    return (
      Math.floor(size / 60) === Number(hours) &&
      String(size % 60)
        .padStart(2, "0")
        .startsWith(minutes)
    );
  };
};

function* byOffset(fits, now) {
  for (const { place, offsets } of ZONES) {
    // The bundled offsets only spare asking the engine about every zone.
    const timeline = offsets.some(fits) && timelineOf(place.zone);
    if (timeline && fits(timeline.offsetAt(now))) yield place;
  }
}

/** A country's places: the largest of each of its zones, then the rest. */
const inCountries = (test) => {
  const countries = new Set(COUNTRIES.filter(({ names }) => names.some(test)));
  const places =
    countries.size > 0
      ? PLACES.filter(({ country }) => countries.has(country))
      : [];
  const zones = new Set();
  return [
    ...places.filter(({ zone }) => !zones.has(zone) && zones.add(zone)),
    ...places,
  ];
};

const inZones = (test) => ZONES.filter(test).map(({ place }) => place);

const named = (test) => PLACES.filter(({ names }) => names.some(test));

/** The matches, from the most to the least certain. Each group is only worked out if it is reached. */
function* byName(words) {
  const key = words.join("");
  const isExact = (name) => name.key === key;
  const starts = (name) => name.key.startsWith(key);
  const wordStarts = words.map((word) => ` ${word}`);

  yield* ABBREVIATIONS.get(key) ?? [];
  yield* inZones(({ keys }) => keys[0] === key);
  const countryPlaces = inCountries(isExact);
  // "Georgia" is a country first, but "Luxembourg" and "Djibouti" name their own city.
  yield* countryPlaces.filter(({ names }) => names.some(isExact));
  yield* countryPlaces.slice(0, 1);
  yield* named(isExact);
  yield* countryPlaces;
  yield* inZones(
    ({ keys, cityKeys }) => keys.includes(key) || cityKeys.includes(key),
  );

  const [firstInCountry, ...restOfCountry] = inCountries(starts);
  yield* PLACES.filter(
    (place) => place === firstInCountry || place.names.some(starts),
  );
  yield* restOfCountry;
  yield* inZones(({ keys, cityKeys }) =>
    [...keys, ...cityKeys].some((name) => name.startsWith(key)),
  );

  // Words from anywhere in the name and the country: "york", "london canada".
  yield* PLACES.filter(({ names, country }) =>
    wordStarts.every((word) => {
      const hasWord = (name) => name.words.includes(word);
      return (
        names.some(hasWord) ||
        country?.names.some(hasWord) ||
        (words.length > 1 && ` ${country?.code}` === word)
      );
    }),
  );
}

const SUGGESTED = [
  "America/New_York",
  "Europe/London",
  "Asia/Tokyo",
  "America/Los_Angeles",
  "Europe/Paris",
  "Asia/Dubai",
  "Asia/Singapore",
  "Australia/Sydney",
  "America/Sao_Paulo",
  "UTC",
].flatMap((zone) => inZones(({ place }) => place.zone === zone));

/** The places that a query may mean, the likeliest first, up to `limit`. */
export const searchPlaces = ({ query, now, limit }) => {
  if (query.trim() === "") return SUGGESTED;
  const fits = readOffset(query);
  const words = searchWords(query);
  if (!fits && words.length === 0) return [];

  const found = new Set();
  for (const place of fits ? byOffset(fits, now) : byName(words)) {
    if (found.add(place).size === limit) break;
  }
  return [...found];
};
