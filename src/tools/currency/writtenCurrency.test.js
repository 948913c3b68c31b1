import * as fc from "fast-check";
import { localeOf } from "../../../test/device";
import { holds } from "../../../test/property";
import { marksOf } from "../../numbers/marks";
import data from "./data/currencies.json";
import { currencyConflict } from "./writtenCurrency";

const marks = marksOf(localeOf("en-GB"));
const conflict = (text, from, inUse = []) =>
  currencyConflict({ text, marks, from, inUse });

test("an amount with a code converts only from that currency, which is offered", () => {
  const codes = fc.constantFrom(...data.currencies.map(({ code }) => code));
  holds([codes, codes, fc.boolean()], (written, from, isAfter) => {
    const text = isAfter ? `250 ${written}` : `${written} 250`;
    expect(conflict(text, written)).toEqual({});
    expect(conflict(text, from).meant).toBe(
      from === written ? undefined : written,
    );
  });
});

test.each([
  ["€250", [], "EUR"],
  ["$250", ["EUR"], "USD"],
  ["$250", ["EUR", "CAD"], "CAD"],
  ["$250 AUD", ["CAD"], "AUD"],
  ["250 kr", ["EUR"], undefined],
  ["¥250", ["EUR"], undefined],
])("%s is not in GBP, and with %j in use offers %s", (text, inUse, meant) => {
  expect(conflict(text, "GBP", inUse)).toEqual({
    error: expect.stringContaining("GBP"),
    meant,
  });
});

test.each(["250", "$250", "€", "12abc"])(
  "%s is no conflict with CAD",
  (text) => {
    expect(conflict(text, "CAD")).toEqual({});
  },
);
