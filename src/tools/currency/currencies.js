import { getLocales } from "expo-localization";
import { settings } from "../../state/settings";
import { searchKey, searchWords } from "../../text/searchKey";
import data from "./data/currencies.json";

/** A currency's `{ code, name, minorUnit }`; a code that is not bundled stands for itself. */
export const currencyOf = (code) =>
  data.currencies.find((currency) => currency.code === code) ?? {
    code,
    name: code,
    minorUnit: 2,
  };

/** The chosen default, else the currency of the device's region, else USD. */
export const useDefaultCurrency = () =>
  settings.useValue(({ defaultCurrency }) => defaultCurrency) ??
  data.byRegion[getLocales()[0].regionCode] ??
  "USD";

// Among equal matches, "dollar" or "pound" most likely means one of these.
const MOST_TRADED = [
  "USD",
  "EUR",
  "JPY",
  "GBP",
  "CNY",
  "CHF",
  "AUD",
  "CAD",
  "HKD",
  "SGD",
  "INR",
  "KRW",
];

let searchable;

const buildIndex = () =>
  [...new Set([...MOST_TRADED.map(currencyOf), ...data.currencies])].map(
    (currency) => ({
      currency,
      code: currency.code.toLowerCase(),
      name: ` ${searchWords(currency.name).join(" ")}`,
      countries: ` ${searchWords(currency.usedIn).join(" ")}`,
    }),
  );

/** The currencies that match a query: by code, then by name, then by country. */
export const searchCurrencies = (query) => {
  searchable ??= buildIndex();
  const words = searchWords(query);
  const key = searchKey(query);
  const hasWords = (text) => words.every((word) => text.includes(` ${word}`));
  const matches = [
    ...searchable.filter(({ code }) => code.startsWith(key)),
    ...searchable.filter(({ name }) => hasWords(name)),
    ...searchable.filter(({ name, countries }) => hasWords(name + countries)),
  ];
  return [...new Set(matches)].map(({ currency }) => currency);
};
