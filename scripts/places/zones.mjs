// The IANA zones, and what they are called.
import { inLanguage, languagesOf } from "../country-names.mjs";
import { require } from "../files.mjs";
import * as corrections from "./corrections.mjs";
import { countryOfZone } from "./towns.mjs";

const moment = require("moment-timezone");
const { cityIn } = require("../src/time/cityIn.js");
const cldrZones = require("cldr-bcp47/bcp47/timezone.json").keyword.u.tz;
const { metazoneInfo, metazones } =
  require("cldr-core/supplemental/metaZones.json").supplemental.metaZones;

const WIDELY_SPOKEN = ["de", "en", "es", "fr", "it", "pt"];

// Every name of each zone, the present one first.
// CLDR joins a zone's old and new names, and keeps apart the zones that only
// share their rules. The links of the IANA database merge those.
export const namesByZone = Object.fromEntries(
  Object.values(cldrZones)
    .filter(({ _alias }) => _alias && !_alias.startsWith("Etc/Unknown"))
    .map(({ _alias, _iana }) => {
      const names = _alias.split(" ");
      const zone = names.includes("UTC") ? "UTC" : (_iana ?? names[0]);
      return [zone, [...new Set([zone, ...names])]];
    }),
);

export const zones = Object.keys(namesByZone).sort();

/** CLDR files a zone under the parts of its oldest name. */
const lookUp = (tree, zone) =>
  namesByZone[zone]
    .map((name) => name.split("/").reduce((node, part) => node?.[part], tree))
    .find(Boolean);

const wordsIn = (language) =>
  inLanguage("cldr-dates-full", language, "timeZoneNames")?.dates.timeZoneNames;

const cityNameIn = (language, zone) =>
  lookUp(wordsIn(language)?.zone, zone)?.exemplarCity?.split(/,| \(/)[0];

export const labelOf = (zone) => {
  // The signs in the Etc/GMT names are the reverse of the usual ones.
  const [, sign, hours] = zone.match(/^Etc\/GMT([+-])(\d+)$/) ?? [];
  if (hours) return `UTC${sign === "+" ? "−" : "+"}${hours}`;
  return (
    corrections.ZONE_LABELS[zone] ?? cityNameIn("en", zone) ?? cityIn(zone)
  );
};

/** A zone's city in other languages: "Londres", "Moskau", "Москва". */
export const foreignLabelsOf = (zone) =>
  [...WIDELY_SPOKEN, ...languagesOf(countryOfZone(zone))].flatMap(
    (language) => cityNameIn(language, zone) ?? [],
  );

/** Names that only this zone has, such as "British Summer Time". */
export const ownTimeNamesOf = (zone) =>
  Object.values(lookUp(wordsIn("en").zone, zone)?.long ?? {});

const year = new Date().getUTCFullYear();

const throughTheYear = (read) => [
  ...new Set(
    Array.from({ length: 12 }, (_, month) => read(Date.UTC(year, month, 15))),
  ),
];

export const offsetsOf = (zone) =>
  throughTheYear((instant) => -moment.tz.zone(zone).utcOffset(instant) || 0);

export const abbreviationsOf = (zone) =>
  throughTheYear((instant) => moment.tz.zone(zone).abbr(instant)).filter(
    (abbreviation) => /^[a-z]+$/i.test(abbreviation),
  );

const timeOf = (zone) =>
  lookUp(metazoneInfo.timezone, zone)?.find(
    ({ usesMetazone }) => !usesMetazone._to,
  )?.usesMetazone._mzone;

const lowestOffset = (zone) => Math.min(...offsetsOf(zone));

/** The times that have names in words, as `{ names, zones }`, with the zone most often meant first. */
export const namedTimes = Object.entries(wordsIn("en").metazone).flatMap(
  ([id, { long }]) => {
    const members = zones.filter((zone) => timeOf(zone) === id);
    const typical = metazones.find(
      ({ mapZone }) => mapZone._other === id && mapZone._territory === "001",
    )?.mapZone._type;
    const main =
      members.find((zone) =>
        Object.values(corrections.ABBREVIATIONS).includes(zone),
      ) ?? members.find((zone) => namesByZone[zone].includes(typical));
    if (!main) return [];
    // CLDR can be older than the rules, and still count a zone that has left.
    const rest = members.filter(
      (zone) => zone !== main && lowestOffset(zone) === lowestOffset(main),
    );
    return { names: Object.values(long), zones: [main, ...rest] };
  },
);
