import { searchKey, searchWords } from "../../../text/searchKey";
import data from "../data/places.json";
import { allNames, cityIn } from "../rules/zoneNames";

/**
 * A name as " word word" and as its key. The first finds the start of any word,
 * the second does not mind where the spaces are.
 */
const searchable = (name) => {
  const words = searchWords(name);
  return { words: ` ${words.join(" ")}`, key: words.join("") };
};

const countries = Object.fromEntries(
  Object.entries(data.countries).map(([code, names]) => [
    code,
    { name: names[0], names: names.map(searchable), code: code.toLowerCase() },
  ]),
);

/** Every place, the most populous first. */
export const PLACES = data.places.map(
  ([name, country, zone, ...otherNames], id) => ({
    id,
    name,
    country: countries[country],
    zone: data.zones[zone][0],
    names: [name, ...otherNames].map(searchable),
  }),
);

/** Every zone, the most populous first, with the place that it is named after. */
export const ZONES = data.zones.map(([zone, namesake, ...offsets]) => ({
  zone,
  place: PLACES[namesake],
  offsets,
  keys: allNames(zone).map(searchKey),
  cityKeys: allNames(zone).map((name) => searchKey(cityIn(name))),
}));

export const COUNTRIES = Object.values(countries);

export const ABBREVIATIONS = new Map(
  Object.entries(data.abbreviations).map(([abbreviation, zones]) => [
    abbreviation,
    zones.map((zone) => ZONES[zone].place),
  ]),
);
