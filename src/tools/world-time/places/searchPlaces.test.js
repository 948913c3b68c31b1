import * as fc from "fast-check";
import moment from "moment-timezone";
import cases from "../../../../test/cases/zone-search.json";
import { holds } from "../../../../test/property";
import { currentName } from "../rules/zoneNames";
import { searchPlaces } from "./searchPlaces";

const search = (query) =>
  searchPlaces({ query, limit: 30, now: Date.parse("2027-01-06T12:00Z") });

test.each(cases)(
  "$query finds $firstResult first",
  ({ query, firstResult }) => {
    expect(search(query)[0].zone).toBe(firstResult);
  },
);

test.each([
  ["MUMBAI ", "Mumbai"],
  ["bombay", "Mumbai"],
  ["new_york", "New York"],
  ["newyork", "New York"],
  ["xian", "Xi’an"],
  ["saint louis", "St. Louis"],
  ["Köln", "Cologne"],
  ["geneva", "Geneva"],
  ["venice", "Venice"],
  ["lond", "London"],
  ["jap", "Tokyo"],
  ["usa", "New York"],
  ["uk", "London"],
  ["Georgia", "Tbilisi"],
  ["cst", "Chicago"],
  ["Asia/Calcutta", "Kolkata"],
  ["utc + 5:45", "Kathmandu"],
  ["+0530", "Kolkata"],
  ["UTC+5.5", "Kolkata"],
  ["GMT−8", "Los Angeles"],
  ["gmt+5:3", "Kolkata"],
  ["Etc/GMT+5", "UTC−5"],
  ["Etc/GMT-5", "UTC+5"],
  ["lord howe", "Lord Howe"],
  ["trinidad and tobago", "Port of Spain"],
])("%j is %s", (query, name) => expect(search(query)[0].name).toBe(name));

test.each([
  ["london canada", "America/Toronto"],
  ["Hyderabad, Pakistan", "Asia/Karachi"],
  ["Hanoi", "Asia/Ho_Chi_Minh"],
  ["Nicosia", "Asia/Nicosia"],
  ["Oslo", "Europe/Oslo"],
  ["Pristina", "Europe/Belgrade"],
])("%j is in %s", (query, zone) => expect(search(query)[0].zone).toBe(zone));

test("an offset finds the zones that have it now", () => {
  const zones = search("UTC-7").map(({ zone }) => zone);
  expect(zones).toEqual(
    expect.arrayContaining([
      "America/Denver",
      "America/Vancouver",
      "Etc/GMT+7",
    ]),
  );
  expect(zones).not.toContain("America/Los_Angeles");
});

test("every IANA name, old or new, finds its zone", () => {
  const missed = moment.tz
    .names()
    .filter((name) => name.includes("/"))
    .filter((name) => search(name)[0]?.zone !== currentName(name));
  expect(missed).toEqual([]);
});

test("any query gives a short list with no repeats", () => {
  holds(
    [
      fc.oneof(
        fc.string({ unit: "grapheme" }),
        fc.string({ unit: fc.constantFrom(..."gmtuc+-:.015 an") }),
      ),
    ],
    (query) => {
      const places = search(query);
      expect(new Set(places).size).toBe(Math.min(places.length, 30));
    },
    300,
  );
});
