// Chooses what the picker lists: cities, regions, zones and named times.
import { countryNames, sizeOf } from "../country-names.mjs";
import { require } from "../files.mjs";
import { groupBy, LARGE } from "./sources.mjs";
import {
  countryOfZone,
  isAtHome,
  regionNames,
  towns,
  zonesOfCountry,
} from "./towns.mjs";
import { labelOf, namedTimes, zones } from "./zones.mjs";

const { searchKey } = require("../src/text/searchKey.js");
const { cityIn } = require("../src/time/cityIn.js");

// A hamlet across a zone's border is more often a misplaced point than a fact.
const SMALLEST_TO_SPLIT_A_REGION = 2500;
const KIND_OF_REGION =
  /^(State|Republic|Province|Department) of | (Province|Region|Oblast'?|Governorate|District|Department|State|County|Prefecture|Republic|Kra[iy]|Municipality|Parish|Division|Voivodeship|Metropolitan|City)$/i;
const DIRECTION = /^((north|south|east|west)(ern)?|central|centre)+$/;

const hasSeveralZones = (country) => zonesOfCountry(country).length > 1;

const totalOf = (list) =>
  list.reduce((sum, town) => sum + (town.isMinor ? 0 : town.population), 0);

/** How likely a place is to be the one meant. People call and visit rich countries more. */
export const weightOf = ({
  population,
  country,
  isCapital,
  isMinor,
  isWellKnown,
}) => {
  const size = sizeOf(country);
  const wealth = Math.cbrt(size.gdp / size.population) || 1;
  return (
    population * wealth * (isCapital || isWellKnown ? 3 : isMinor ? 0.1 : 1)
  );
};

const townsByZone = groupBy(towns, ({ zone }) => zone);

export const populationOf = (zone) => totalOf(townsByZone.get(zone) ?? []);

const largestOf = (list) => list.find(({ isMinor }) => !isMinor) ?? list[0];

const largestTowns = new Set(
  [...townsByZone.values()].map((list) => largestOf(list.filter(isAtHome))),
);

const isCalled = (place, name) =>
  [place.name, ...place.alsoCalled].some(
    (own) => searchKey(own) === searchKey(name),
  );

const namesakeAmong = (list, zone) =>
  [labelOf(zone), cityIn(zone), `${cityIn(zone)} City`]
    .map((name) =>
      list.find((place) => place.zone === zone && isCalled(place, name)),
    )
    .find(Boolean);

const namesakeTowns = new Set(
  zones.map((zone) => namesakeAmong(townsByZone.get(zone) ?? [], zone)),
);

const isListed = (town) =>
  town.isCity ||
  town.isCapital ||
  town.isWellKnown ||
  (town.isRegionCapital && hasSeveralZones(town.country)) ||
  largestTowns.has(town) ||
  namesakeTowns.has(town);

export const cities = [
  ...groupBy(
    towns.filter(isListed),
    ({ name, region, zone }) => `${searchKey(name)} ${region} ${zone}`,
  ).values(),
].map((twins) => ({
  ...twins[0],
  rarerNames: twins.flatMap(({ rarerNames = [] }) => rarerNames),
  weight: weightOf(twins[0]),
}));

const citiesByRegion = groupBy(cities, ({ region }) => region);

const bareRegionName = (id) => regionNames.get(id).replace(KIND_OF_REGION, "");

/** A place for each zone of a region, unless a city of the same name stands for it. */
const placesOfRegion = ([region, list]) => {
  const [{ country }] = list;
  if (totalOf(list) < LARGE && !hasSeveralZones(country)) return [];
  const parts = [...groupBy(list.filter(isAtHome), ({ zone }) => zone).values()]
    .sort((a, b) => totalOf(b) - totalOf(a))
    .filter(
      (part, index) =>
        index === 0 ||
        part[0].population >= SMALLEST_TO_SPLIT_A_REGION ||
        largestTowns.has(part[0]),
    );
  const name = regionNames.get(region);
  const bare = bareRegionName(region);
  return parts.flatMap((part) => {
    const { zone, name: town } = largestOf(part);
    const namesake = citiesByRegion
      .get(region)
      ?.find((city) => city.zone === zone && isCalled(city, bare));
    if (namesake) {
      namesake.standsForRegion = true;
      return [];
    }
    const share = DIRECTION.test(searchKey(bare)) ? 0.02 : 0.25;
    return {
      name: parts.length > 1 ? `${name} (${town})` : name,
      searchNames: [name],
      shortName: bare,
      standsForRegion: true,
      alsoCalled: [],
      country,
      region,
      zone,
      weight: share * weightOf({ population: totalOf(part), country }),
    };
  });
};

const regions = [
  ...groupBy(
    towns.filter(({ region }) => region),
    ({ region }) => region,
  ),
].flatMap(placesOfRegion);

/** The place that each zone is named after. An island or a station is added for it. */
export const namesakes = new Map(
  zones.map((zone) => {
    const country = countryOfZone(zone);
    const place = namesakeAmong([...cities, ...regions], zone) ?? {
      name: labelOf(zone),
      alsoCalled: [],
      country,
      zone,
      weight:
        0.25 *
        weightOf({ population: Math.min(populationOf(zone), LARGE), country }),
    };
    return [zone, place];
  }),
);

/**
 * The named times, each with the `place` that stands for it: one of its own for
 * "Pacific Time", but Tokyo for "Japan Time", which says no more than its country.
 */
export const times = namedTimes.map((time) => {
  const city = namesakes.get(time.zones[0]);
  const [name] = time.names;
  const stem = searchKey(name.replace(/( Standard)? Time$/, ""));
  const known = [
    city.name,
    cityIn(city.zone),
    ...(city.country ? countryNames(city.country) : []),
  ];
  const saysNoMore = known.some((other) => searchKey(other).startsWith(stem));
  const place = saysNoMore
    ? city
    : {
        name,
        searchNames: [],
        alsoCalled: [],
        within: city.country && city.name,
        country: city.country,
        zone: city.zone,
        weight: city.weight / 2,
      };
  return { ...time, place, isOwnPlace: !saysNoMore };
});

const citiesByName = groupBy(cities, ({ name }) => searchKey(name));

for (const city of cities) {
  const namesakesOfCity = citiesByName.get(searchKey(city.name));
  const isUnclear = namesakesOfCity.length > 1 || hasSeveralZones(city.country);
  const hasTwin = namesakesOfCity.some(
    (other) => other !== city && other.country === city.country,
  );
  if (city.region && (hasTwin || (isUnclear && !city.standsForRegion)))
    city.within = regionNames.get(city.region);
}

/** Every place, the likeliest first. `within` is what it shows before its country. */
export const places = [
  ...new Set([
    ...cities,
    ...regions,
    ...namesakes.values(),
    ...times.map(({ place }) => place),
  ]),
].sort((a, b) => b.weight - a.weight);
