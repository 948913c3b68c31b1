// What each currency is found by.
import {
  countryNames,
  inLanguage,
  languagesOf,
  sizeOf,
} from "./country-names.mjs";
import { require } from "./files.mjs";

const { foldLetters, searchWords } = require("../src/text/searchKey.js");

/** "Dollar" or "¥" most likely means one of these. Then the larger economy wins. */
const MOST_TRADED = "USD EUR JPY GBP CNY CHF AUD CAD HKD SGD INR KRW".split(
  " ",
);

/** Everyday names that CLDR lacks, and places that people take for the country. */
const ALSO_CALLED = {
  AED: ["Emirati dirham", "Dubai", "Abu Dhabi"],
  AUD: ["Aussie"],
  CNY: ["RMB", "renminbi"],
  CZK: ["Czech crown"],
  DKK: ["Danish crown"],
  EUR: ["Europe", "eurozone", "EU"],
  GBP: [
    "sterling",
    "quid",
    "England",
    "English",
    "Scotland",
    "Wales",
    "Northern Ireland",
  ],
  IDR: ["Bali"],
  ILS: ["NIS"],
  NOK: ["Norwegian crown"],
  RUB: ["rouble"],
  SEK: ["Swedish crown"],
  TWD: ["NTD", "Taiwanese"],
  USD: ["American dollar", "buck"],
};

/** Signs in common use that CLDR does not give. */
const OTHER_SIGNS = { CAD: "C$", CNY: "元", INR: "Rs", JPY: "円" };

const namesIn = (locale, code) =>
  inLanguage("cldr-numbers-full", locale, "currencies")?.numbers.currencies[
    code
  ] ?? {};

const valuesOf = (names, prefix) =>
  Object.entries(names).flatMap(([key, value]) =>
    key.startsWith(prefix) ? value : [],
  );

/** Each name as " word word ", with a bar on both sides. */
const joined = (names) =>
  `|${[...new Set(names.map((name) => ` ${searchWords(name).join(" ")} |`))].join("")}`;

/** `[code, signs, names, countries that chiefly use it, other countries]`, the likeliest first. */
export const currencyTerms = (codes, byRegion) => {
  const usersOf = (code, isChief) =>
    byRegion
      .filter(
        ([, inUse]) => inUse.includes(code) && (inUse[0] === code) === isChief,
      )
      .map(([country]) => country);
  const economyOf = (code) =>
    usersOf(code, true).reduce((sum, country) => sum + sizeOf(country).gdp, 0);
  const bySize = codes.toSorted((a, b) => economyOf(b) - economyOf(a));

  return {
    mostTraded: MOST_TRADED,
    terms: [...new Set([...MOST_TRADED, ...bySize])].map((code) => {
      // A currency's code begins with that of its home country.
      const home = code.slice(0, 2);
      const local = languagesOf(home)
        .flatMap((language) => [language, `${language}-${home}`])
        .map((locale) => namesIn(locale, code));
      const english = [
        namesIn("en", code),
        namesIn("en-001", code),
        namesIn(`en-${home}`, code),
      ];
      const signs = [...english, ...local]
        .flatMap((names) => valuesOf(names, "symbol"))
        .concat(OTHER_SIGNS[code] ?? [])
        .filter((sign) => sign !== code)
        .map((sign) => foldLetters(sign).replace(/[\s.\u200f]/g, ""));
      return [
        code,
        [...new Set(signs)],
        joined([
          ...english.flatMap((names) => valuesOf(names, "displayName")),
          ...(ALSO_CALLED[code] ?? []),
          ...local
            .flatMap((names) => valuesOf(names, "displayName"))
            .filter((name) => /^[ -~]+$/.test(foldLetters(name))),
        ]),
        ...[true, false].map((isChief) =>
          joined(usersOf(code, isChief).flatMap(countryNames)),
        ),
      ];
    }),
  };
};
