// Writes what Unicode and its CLDR know of how numbers and prices are written.
import { currencySigns, locales, numbersOf } from "./currency-signs.mjs";
import { writeData } from "./files.mjs";

/** What a device does not report of its locale, where that is not the usual. */
const habitsOf = (locale) => {
  const numbers = numbersOf(locale);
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

writeData("src/numbers/data/currencySigns.json", currencySigns());

// Unicode gives each script's digits ten code points in a row, from zero.
const zeros = [];
for (let point = 0x80; point <= 0x10ffff; point++) {
  if (!/\p{Nd}/u.test(String.fromCodePoint(point))) continue;
  zeros.push(point);
  point += 9;
}
writeData("src/text/data/digits.json", { zeros });
