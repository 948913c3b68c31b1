// Writes what Unicode's CLDR knows of how numbers and prices are written.
import { readdirSync } from "node:fs";
import { inProject, require, writeData } from "./files.mjs";

const locales = readdirSync(
  inProject("scripts/node_modules/cldr-numbers-full/main"),
);

const load = (locale, file) =>
  require(`cldr-numbers-full/main/${locale}/${file}.json`).main[locale].numbers;

/** What a device does not report of its locale, where that is not the usual. */
const habitsOf = (locale) => {
  const numbers = load(locale, "numbers");
  const latin = numbers["symbols-numberSystem-latn"];
  const own = numbers[`symbols-numberSystem-${numbers.defaultNumberingSystem}`];
  const pattern = numbers["decimalFormats-numberSystem-latn"].standard;
  const fewest = Number(numbers.minimumGroupingDigits);
  return {
    ...(pattern.includes(",##,") && { groupSize: 2 }),
    ...(fewest > 1 && { groupsFrom: 3 + fewest }),
    ...(latin.decimal === "," && own.decimal !== "," && { latinPoint: "," }),
    ...(latin.currencyGroup === "." && { pointGroups: true }),
  };
};

const isLanguageOrRegion = (locale) => /^[a-z]+(-[A-Z]{2})?$/.test(locale);

const isNews = (locale) => {
  const [language, region] = locale.split("-");
  const inherited = region ? habitsOf(language) : {};
  return JSON.stringify(habitsOf(locale)) !== JSON.stringify(inherited);
};

writeData("src/numbers/data/habits.json", {
  byLocale: Object.fromEntries(
    locales
      .filter(isLanguageOrRegion)
      .filter(isNews)
      .map((locale) => [locale, habitsOf(locale)]),
  ),
});
