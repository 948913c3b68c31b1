import * as fc from "fast-check";
import { localeOf } from "../../../../test/device";
import { holds } from "../../../../test/property";
import { marksOf } from "../../../numbers/marks";
import { HOUR } from "../../../time/wallTime";
import { formatTable } from "./formatTable";
import { asNameCell, asSumCell } from "./textCells";

const TOKYO = { wallAt: (instant) => instant + 9 * HOUR };

const tableIn = (locale, entries) =>
  formatTable(entries, { ...marksOf(localeOf(locale)), decimals: null }, TOKYO)
    .split("\n")
    .map((row) => row.split("\t"));

const ENTRY = {
  expression: "1200×1.2",
  result: "1440",
  createdAt: "2027-02-21T15:05:00.000Z",
  name: "Invoice 14",
};

test.each([
  ["en-IN", "1200×1.2", "-1234567.5"],
  ["de-DE", "1200×1,2", "-1234567,5"],
])(
  "in %s the rows come oldest first, with plain numbers",
  (locale, sum, debt) => {
    const newer = {
      expression: "5",
      result: "-2469135/2",
      createdAt: "2027-03-01T01:00:00.000Z",
      name: "",
    };
    expect(tableIn(locale, [newer, ENTRY])).toEqual([
      ["Date", "Time", "Name", "Sum", "Result"],
      ["2027-02-22", "00:05", "Invoice 14", sum, "1440"],
      ["2027-03-01", "10:00", "", "'5", debt],
    ]);
  },
);

test.each([
  ...["=1+1", "+49 30 1234", "-5", "@SUM(A1)", '"Big" job', "'90s", "＝1"],
  ...["14", "007", "3/4", "1e5", "10%", "(5)", "$5", "#N/A", "12:30"],
  ...["March 14", "Sept 2027", "Mon 1/2", "CHF 5", "TRUE", "wahr"],
])("the name %s is marked as text", (name) => {
  expect(asNameCell(name)).toBe(`'${name}`);
});

test.each(["Invoice 14", "March rent 3", "Café", "家賃", 'Pipe 5" a=b', "Tea"])(
  "the name %s needs no mark",
  (name) => expect(asNameCell(name)).toBe(name),
);

test.each([
  ["12+3×4", "12+3×4"],
  ["(1÷3)×45", "(1÷3)×45"],
  ["10−3−2", "10−3−2"],
  ["−5+3", "'−5+3"],
  ["(−5)", "'(−5)"],
  ["50%", "'50%"],
  ["12.50", "'12.50"],
])("the sum %s is written %s", (sum, cell) => {
  expect(asSumCell(sum)).toBe(cell);
});

test("any name stays whole in its own cell, which starts with a letter or an apostrophe", () => {
  const unit = fc.oneof(
    fc.constantFrom(..."=+-@\"'\t\r\n 1a"),
    fc.string({ unit: "binary", maxLength: 1 }),
  );
  holds([fc.string({ unit })], (name) => {
    const [, row, ...more] = tableIn("en-US", [{ ...ENTRY, name }]);
    expect([row.length, more]).toEqual([5, []]);
    expect(row[2]).toMatch(/^($|['\p{L}])/u);
    expect(row[2].replace(/^'/, "")).toBe(name.trim().split(/\s+/).join(" "));
  });
});
