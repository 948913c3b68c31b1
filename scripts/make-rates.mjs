// Writes the bundled exchange rates, and the names of the currencies in use.
import { currencyTerms } from "./currency-terms.mjs";
import { require, writeData } from "./files.mjs";

const {
  date,
  usd,
} = require("@fawazahmed0/currency-api/v1/currencies/usd.json");
const { fractions, region } =
  require("cldr-core/supplemental/currencyData.json").supplemental.currencyData;
const names = require("cldr-numbers-full/main/en/currencies.json").main.en
  .numbers.currencies;

const isInUse = ([code, { _from = "", _to = "9999", _tender }]) =>
  _tender !== "false" &&
  _from <= date &&
  _to >= date &&
  usd[code.toLowerCase()] > 0;

const byRegion = Object.entries(region)
  .map(([name, history]) => [
    name,
    history
      .flatMap(Object.entries)
      .filter(isInUse)
      .map(([code]) => code),
  ])
  .filter(([, codes]) => codes.length > 0);

const codes = [...new Set(byRegion.flatMap(([, inUse]) => inUse))].sort();

writeData("src/tools/currency/data/rates.json", {
  base: "USD",
  date,
  fetchedAt: `${date}T00:00:00.000Z`,
  rates: Object.fromEntries(
    codes.map((code) => [code, usd[code.toLowerCase()]]),
  ),
});

writeData("src/tools/currency/data/currencies.json", {
  currencies: codes.map((code) => ({
    code,
    name: names[code].displayName,
    minorUnit: Number((fractions[code] ?? fractions.DEFAULT)._digits),
  })),
  byRegion: Object.fromEntries(byRegion.map(([name, [code]]) => [name, code])),
});

writeData(
  "src/tools/currency/data/currencyTerms.json",
  currencyTerms(codes, byRegion),
);

console.log(`${codes.length} currencies, dated ${date}`);
