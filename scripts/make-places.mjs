// Writes the zones' names, newer rules and weekends, and the places and the index that the city picker searches.
import { writeFileSync } from "node:fs";
import { countryNames } from "./country-names.mjs";
import { inProject, require, writeData } from "./files.mjs";
import { namesakes, places, populationOf } from "./places/places.mjs";
import { newerRules } from "./places/rules.mjs";
import { groupBy } from "./places/sources.mjs";
import { codeOfRegion, terms } from "./places/terms.mjs";
import { regionNames } from "./places/towns.mjs";
import { weekends } from "./places/weekends.mjs";
import { namesByZone, offsetsOf, zones } from "./places/zones.mjs";

const { searchKey, searchWords } = require("../src/text/searchKey.js");

const FOLDER = "src/tools/world-time/data";

const distinct = (values) => [...new Set(values)].filter(Boolean);

const wordsOf = (names) =>
  distinct(names.filter(Boolean).flatMap(searchWords)).join(" ");

const zonesBySize = zones.toSorted((a, b) => populationOf(b) - populationOf(a));
const regions = distinct(places.map(({ region }) => region));
const countries = distinct(places.map(({ country }) => country)).sort();

let text = "\n";
const positions = new Map();
// A city and a region that would read alike, as Minsk does, share a line.
const positionsByReading = new Map();
for (const place of places) {
  const { name, within, country, region, zone } = place;
  const reading = [searchKey(name), within, country, zone].join();
  if (!positionsByReading.has(reading)) {
    positionsByReading.set(reading, text.length);
    text += `${[name, within, country, region && regions.indexOf(region), zonesBySize.indexOf(zone)].join("|")}\n`;
  }
  positions.set(place, positionsByReading.get(reading));
}

/** A text for each first letter, with a line for each term, the likeliest first. */
const indexOf = (list) => {
  const lines = list
    .toSorted((a, b) => b.weight - a.weight)
    .map(({ key, place }) => `\n${key} ${positions.get(place).toString(36)}`);
  return Object.fromEntries(
    [
      ...groupBy(distinct(lines), (line) =>
        /[a-z]/.test(line[1]) ? line[1] : "other",
      ),
    ]
      .map(([letter, group]) => [letter, `${group.join("")}\n`])
      .sort(),
  );
};

writeData(`${FOLDER}/zoneNames.json`, {
  otherNames: Object.fromEntries(
    zones
      .filter((zone) => namesByZone[zone].length > 1)
      .map((zone) => [zone, namesByZone[zone].slice(1)]),
  ),
});

writeData(`${FOLDER}/newerRules.json`, newerRules);
writeData(`${FOLDER}/weekends.json`, weekends);

writeFileSync(
  inProject(`${FOLDER}/places.js`),
  `// Written by \`npm run make:places\`. placeIndex.json refers to these lines by their position.
export const PLACE_LINES = \`${text.replaceAll("`", "'")}\`;
`,
);

writeData(`${FOLDER}/placeIndex.json`, {
  // [IANA name, position of its namesake, ...offsets in use], most populous first
  zones: zonesBySize.map((zone) => [
    zone,
    positions.get(namesakes.get(zone)),
    ...offsetsOf(zone),
  ]),
  // [name, the words of its names, ...the keys of its names]
  countries: Object.fromEntries(
    countries.map((code) => {
      const names = countryNames(code);
      return [
        code,
        [
          names[0],
          wordsOf([...names, code]),
          ...distinct(names.map(searchKey)),
        ],
      ];
    }),
  ),
  regionWords: regions.map((id) =>
    wordsOf([regionNames.get(id), codeOfRegion(id)]),
  ),
  codes: indexOf(terms.codes),
  names: indexOf(terms.names),
  hints: indexOf(terms.hints),
});

console.log(`${positionsByReading.size} places in ${zones.length} zones`);
