import * as fc from "fast-check";
import { holds } from "../../../test/property";
import data from "./data/currencies.json";
import { searchCurrencies } from "./searchCurrencies";

const firstOf = (query) => searchCurrencies(query).matches[0];

test.each(
  Object.entries({
    AED: ["UAE", "dirham", "Dubai"],
    AUD: ["aus", "A$", "australian dollars"],
    BRL: ["real", "reais", "R$", "Brasil"],
    CAD: ["can", "C$"],
    CHF: ["franc", "swiss francs"],
    CNY: ["RMB", "yuan", "china", "元"],
    CZK: ["czech republic", "Kč"],
    EUR: ["Holland", "euros", "€", " € ", "france", "austria", "Deutschland"],
    GBP: [
      "uk",
      "U.K.",
      "pounds",
      "sterling",
      "pound sterling",
      "£",
      "Scotland",
      "uk pounds",
    ],
    GEL: ["Georgia"],
    INR: ["rupees", "ind", "₹", "Rs."],
    JPY: ["yen", "¥", "￥", "円"],
    KRW: ["won", "korea", "₩"],
    MXN: ["pesos"],
    PAB: ["Panama"],
    PEN: ["sol", "the currency of Peru"],
    PLN: ["zloty", "zł"],
    RUB: ["rouble", "rubles"],
    TRY: ["Turkey", "Türkiye", "turkish liras", "₺"],
    USD: [
      "USA",
      "U.S.A.",
      "us",
      "$",
      "US$",
      "dollars",
      "american dollars",
      "Ecuador",
    ],
    WST: ["Samoa"],
    XOF: ["Niger", "ivory coast"],
  }),
)("what people type for %s finds it first", (code, queries) => {
  expect(queries.filter((query) => firstOf(query) !== code)).toEqual([]);
});

test("every currency comes first for its code and for its name", () => {
  const missed = data.currencies.filter(
    ({ code, name }) => firstOf(code) !== code || firstOf(name) !== code,
  );
  expect(missed).toEqual([]);
});

test("every country's name finds its currency first", () => {
  const names = new Intl.DisplayNames("en", { type: "region" });
  const missed = Object.entries(data.byRegion).filter(
    ([region, code]) => firstOf(names.of(region)) !== code,
  );
  expect(missed).toEqual([]);
});

test("no query lists every currency, the most traded first", () => {
  const { matches } = searchCurrencies(" ");
  expect(matches.slice(0, 4)).toEqual(["USD", "EUR", "JPY", "GBP"]);
  expect(matches).toHaveLength(data.currencies.length);
});

test("a misspelt name gives guesses, and an unknown one nothing", () => {
  expect(searchCurrencies("thai bhat")).toEqual({
    matches: ["THB"],
    areGuesses: true,
  });
  expect(searchCurrencies("bitcoin").matches).toEqual([]);
});

test("any query gives a list with no repeats", () => {
  holds([fc.string({ unit: "grapheme" })], (query) => {
    const { matches } = searchCurrencies(query);
    expect(new Set(matches).size).toBe(matches.length);
  });
});
