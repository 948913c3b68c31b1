import { searchWords } from "../../../text/searchKey";
import { timelineOf } from "../rules/zoneRules";
import { byFirstWords, guessPlaces } from "./guessPlaces";
import {
  byWholeName,
  HINTS,
  isCountryCalled,
  NAMES,
  namesakeOf,
  placesIn,
  ZONES,
} from "./placeIndex";
import { readOffset } from "./readOffset";

// The words around a place in "time in Tokyo", "the UK" or "Eastern Time (US & Canada)".
const BEFORE_PLACE =
  /^((what|whats|is|the|current|local) )*(time( (is|it|now|zone|in|of))*|the) /;
const AFTER_PLACE =
  /( (standard|daylight|summer|winter|savings?|local|time|zone|timezone|now|city|us canada))+$/;

// Beside an area, a shorter start of a name has too many places to look through.
const SHORTEST_START = 4;

/** The place named beside an offset, if it has that offset in any season, then the zones that have it now. */
function* byOffset({ fits, rest }, now) {
  const entries = ZONES.filter(({ offsets }) => offsets.some(fits));
  for (const place of byFirstWords(searchWords(rest)))
    if (entries.some(({ zone }) => zone === place.zone)) yield place;
  // The bundled offsets only spare asking the engine about every zone.
  for (const entry of entries) {
    const timeline = timelineOf(entry.zone);
    if (timeline && fits(timeline.offsetAt(now))) yield namesakeOf(entry);
  }
}

/** Each way to read words as a name with its area after or before it, the longest name first. */
const splitsOf = (words) =>
  words.slice(1).flatMap((_, index) => [
    {
      name: words.slice(0, -index - 1).join(""),
      area: words.slice(-index - 1),
    },
    { name: words.slice(index + 1).join(""), area: words.slice(0, index + 1) },
  ]);

function* within(places, parts) {
  for (const place of places) {
    if (parts.every((part) => place.areaWords.includes(part))) yield place;
  }
}

/** The matches, from the most to the least certain. Each group is only worked out if it is reached. */
function* byName(words) {
  const key = words.join("");
  const splits = splitsOf(words);

  yield* byWholeName(key);
  // "Portland OR"
  for (const { name, area } of splits)
    yield* within(
      byWholeName(name),
      area.map((word) => ` ${word} `),
    );

  // A country lists its zones, and later its cities.
  const country = [...NAMES.exactly(key)].find((place) =>
    isCountryCalled(place.country, key),
  )?.country;
  if (country) yield* HINTS.exactly(key);
  yield* NAMES.starting(key);
  if (country) yield* placesIn(country);
  yield* HINTS.starting(key);

  // "london can", "japan toky"
  for (const { name, area } of splits) {
    const starts = area.map((word) => ` ${word}`);
    yield* within(NAMES.exactly(name), starts);
    if (name.length < SHORTEST_START) continue;
    yield* within(NAMES.starting(name), starts);
    yield* within(HINTS.starting(name), starts);
  }
}

function* byWords(words, placeWords) {
  yield* byName(words);
  if (placeWords.length < words.length) yield* byName(placeWords);
}

const firstOf = (places, limit) => {
  const found = new Set();
  for (const place of places) if (found.add(place).size === limit) break;
  return [...found];
};

const SUGGESTED = [
  "America/New_York",
  "Europe/London",
  "Asia/Tokyo",
  "America/Los_Angeles",
  "Europe/Paris",
  "Asia/Dubai",
  "Australia/Sydney",
  "UTC",
].map((name) => namesakeOf(ZONES.find(({ zone }) => zone === name)));

/**
 * The `matches` for a query, the likeliest first, up to `limit`. Where nothing
 * matches, they may be the nearest that there is, and then `areGuesses`.
 */
export const searchPlaces = ({ query, now, limit }) => {
  if (query.trim() === "") return { matches: SUGGESTED.slice(0, limit) };
  const offset = readOffset(query);
  if (offset) return { matches: firstOf(byOffset(offset, now), limit) };

  const words = searchWords(query);
  if (words.length === 0) return { matches: [] };
  const placeWords = words
    .join(" ")
    .replace(BEFORE_PLACE, "")
    .replace(AFTER_PLACE, "")
    .split(" ");
  const matches = firstOf(byWords(words, placeWords), limit);
  return matches.length > 0
    ? { matches }
    : { matches: firstOf(guessPlaces(placeWords), limit), areGuesses: true };
};
