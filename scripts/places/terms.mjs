// What each place is found by, in three lists of `{ key, place, weight }`.
import { countryNames, sizeOf } from "../country-names.mjs";
import { require } from "../files.mjs";
import * as corrections from "./corrections.mjs";
import {
  cities,
  namesakes,
  places,
  populationOf,
  times,
  weightOf,
} from "./places.mjs";
import { groupBy } from "./sources.mjs";
import { regionNames } from "./towns.mjs";
import {
  abbreviationsOf,
  foreignLabelsOf,
  labelOf,
  namesByZone,
  ownTimeNamesOf,
  zones,
} from "./zones.mjs";

const { searchKey, searchWords } = require("../src/text/searchKey.js");
const { cityIn } = require("../src/time/cityIn.js");

const FIRST = Number.MAX_VALUE;
const TOO_COMMON = new Set(
  "borough city del des district division county department governorate island islands las les los municipality oblast parish prefecture province region republic shi state sur the time town upon voivodeship".split(
    " ",
  ),
);
const PARTICLE = /(?<=\S) (de|del|da|do|das|dos|di|am|an der|upon|on) /gi;

/** `codes` match only whole, `names` from their start, and `hints` after those. */
export const terms = { codes: [], names: [], hints: [] };

// Keys have no minus, so "UTC 8" would find UTC−8. The app reads an offset itself.
const OFFSET = /(?<=^UTC|^GMT)[+−-]?\d+$/;

const add = (list, name, place, weight = place.weight) => {
  const key = searchKey(name.replace(OFFSET, ""));
  if (key) terms[list].push({ key, place, weight });
};

const spellingsOf = (name, country) => [
  name,
  name.replace(/^The /, ""),
  name.replace(/ City$/, ""),
  name.replace(PARTICLE, " "),
  name.replace(/^Fort /, "Ft ").replace(/^Mount /, "Mt "),
  // Joined, so that it stays "saint" and is found while that is being typed.
  name.replace(/^(St\.?|Saint)[ -]/, "Saint"),
  ["DE", "AT", "CH"].includes(country) ? name.replace(/[äöü]/gi, "$&e") : name,
];

const addLaterWords = (name, place) => {
  const words = searchWords(name);
  words.forEach((word, index) => {
    if (index > 0 && word.length > 2 && !TOO_COMMON.has(word))
      add("hints", words.slice(index).join(""), place);
  });
};

export const codeOfRegion = (id) =>
  id.startsWith("US.") ? id.slice(3) : corrections.REGION_CODES[id];

for (const place of places) {
  const names = place.searchNames ?? [place.name, ...place.alsoCalled];
  for (const name of names) {
    add("names", name, place);
    // "Kansas" is the state before it is Kansas City.
    for (const spelling of spellingsOf(name, place.country))
      add("names", spelling, place, place.weight / 2);
    addLaterWords(name, place);
  }
  for (const name of place.rarerNames ?? [])
    add("names", name, place, place.weight / 20);
  // "Santander" is the city in Spain before it is Santander Department.
  if (place.shortName) add("names", place.shortName, place, place.weight / 4);
}

const termsByKey = groupBy(terms.names, ({ key }) => key);

/** "LA" competes with Los Angeles, and "SA" is more often the start of a name than South Australia. */
const listForCode = (code, country) => {
  if (termsByKey.has(searchKey(code))) return "names";
  const startsAName = terms.names.some(({ key }) =>
    key.startsWith(searchKey(code)),
  );
  return startsAName && country !== "US" ? "hints" : "codes";
};

for (const place of places.filter(({ standsForRegion }) => standsForRegion)) {
  const name = regionNames.get(place.region);
  const code = codeOfRegion(place.region);
  add("names", name, place);
  if (place.name.includes("(")) add("codes", place.name, place);
  if (place.country === "US") add("codes", `${name} state`, place);
  if (code) add(listForCode(code, place.country), code, place);
}

const citiesByCountry = groupBy(
  [...cities, ...namesakes.values()].sort((a, b) => b.weight - a.weight),
  ({ country }) => country,
);
citiesByCountry.delete("");

for (const [country, list] of citiesByCountry) {
  const [largest, ...rest] = [
    ...groupBy(list, ({ zone }) => zone).values(),
  ].map(([first]) => first);
  const main =
    list.find(
      ({ name }) => name.replace(/ City$/, "") === countryNames(country)[0],
    ) ?? largest;
  const weight = Math.max(
    main.weight,
    0.1 * weightOf({ ...sizeOf(country), country }),
  );
  for (const name of countryNames(country)) {
    // The whole name is the country before it is anything else.
    const rivals = termsByKey.get(searchKey(name)) ?? [];
    add(
      "names",
      name,
      main,
      1 + Math.max(weight, ...rivals.map((term) => term.weight)),
    );
    for (const place of rest) add("hints", name, place);
    addLaterWords(name, main);
  }
}

for (const [abbreviation, zone] of Object.entries(corrections.ABBREVIATIONS))
  add("codes", abbreviation, namesakes.get(zone), FIRST);

for (const [name, zone] of Object.entries(corrections.TIME_ALSO_CALLED))
  add("codes", name, namesakes.get(zone), FIRST);

for (const zone of zones) {
  const place = namesakes.get(zone);
  for (const abbreviation of abbreviationsOf(zone))
    add("codes", abbreviation, place, populationOf(zone));
  for (const name of namesByZone[zone]) {
    if (name.includes("/")) add("codes", name, place, FIRST);
    add("hints", name, place);
  }
  for (const name of [labelOf(zone), cityIn(zone), ...ownTimeNamesOf(zone)])
    add("names", name, place);
  for (const name of [
    ...namesByZone[zone].map(cityIn),
    ...foreignLabelsOf(zone),
  ])
    add("hints", name, place);
}

for (const { names, zones: members, place, isOwnPlace } of times) {
  const spellings = names.flatMap((name) => [
    name,
    name.replace("Summer", "Daylight"),
    name.replace("Daylight", "Summer"),
  ]);
  for (const name of spellings) {
    add(isOwnPlace ? "names" : "hints", name, place);
    for (const zone of members.slice(1))
      add("codes", name, namesakes.get(zone));
    add("codes", name, place, FIRST);
  }
  if (isOwnPlace)
    add("names", names[0].replace(/( Standard)? Time$/, ""), place);
}
