// What people call each country, for the searches of places and of currencies.
import { existsSync } from "node:fs";
import { inProject, require } from "./files.mjs";

const { countries } = require("moment-timezone/data/meta/latest.json");
const { territoryInfo } =
  require("cldr-core/supplemental/territoryInfo.json").supplemental;

/** Everyday names that CLDR lacks. */
const ALSO_CALLED = {
  AE: ["UAE", "Emirates"],
  CD: ["DRC", "DR Congo", "Democratic Republic of the Congo"],
  CG: ["Republic of the Congo"],
  CN: ["PRC", "Mainland China"],
  GB: ["Britain", "Great Britain"],
  KR: ["Korea", "Republic of Korea"],
  LK: ["Ceylon"],
  MK: ["Macedonia"],
  MM: ["Burma"],
  NL: ["Holland"],
  NZ: ["NZ"],
  PG: ["PNG"],
  RU: ["Russian Federation"],
  SA: ["KSA"],
  US: ["USA", "America", "United States of America"],
};

/** A part of CLDR in one language, or undefined if it has none. */
export const inLanguage = (name, language, file) => {
  const path = inProject(
    `scripts/node_modules/${name}/main/${language}/${file}.json`,
  );
  return existsSync(path) ? require(path).main[language] : undefined;
};

const territoriesIn = (language) =>
  inLanguage("cldr-localenames-full", language, "territories")
    ?.localeDisplayNames.territories ?? {};

const ENGLISH = territoriesIn("en");

/** The official languages that at least a fifth of a country speaks. */
export const languagesOf = (code) =>
  Object.entries(territoryInfo[code]?.languagePopulation ?? {})
    .filter(
      ([, { _officialStatus, _populationPercent }]) =>
        /^(de_facto_)?official$/.test(_officialStatus) &&
        _populationPercent >= 20,
    )
    .map(([language]) => language.replace("_", "-"));

/** A country's `{ gdp, population }`. */
export const sizeOf = (code) => ({
  gdp: Number(territoryInfo[code]?._gdp ?? 0),
  population: Number(territoryInfo[code]?._population ?? 0),
});

/** The name to show, then the other English ones, then the country's own. */
export const countryNames = (code) => [
  ...new Set(
    [
      ENGLISH[code].replace(" SAR China", ""),
      ENGLISH[code],
      ENGLISH[`${code}-alt-short`],
      countries[code]?.name,
      ENGLISH[`${code}-alt-variant`]?.replace(/ \(.*/, ""),
      ...(ALSO_CALLED[code] ?? []),
      ...languagesOf(code).map((language) => territoriesIn(language)[code]),
    ].filter(Boolean),
  ),
];
