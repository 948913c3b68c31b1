import { dayCount, nearestFirst } from "./dayCount";

test.each([
  ["2027-01-31", "2027-02-24", false, "D+24"],
  ["2027-01-31", "2027-02-24", true, "D+25"],
  ["2027-02-24", "2027-02-24", true, "D-Day"],
  ["2027-03-29", "2027-03-13", true, "D-16"],
  ["2028-03-01", "2028-02-28", false, "D-2"],
])(
  "%s on %s (start as 1: %s) is %s",
  (targetDate, today, countStartAsOne, count) => {
    expect(dayCount({ targetDate, today, countStartAsOne })).toEqual({ count });
  },
);

test("today comes first, then the nearest coming, then the latest past", () => {
  const events = ["01", "20", "09", "10", "11"].map((day) => ({
    day,
    targetDate: `2027-03-${day}`,
  }));
  expect(
    nearestFirst({ events, today: "2027-03-10" }).map(({ day }) => day),
  ).toEqual(["10", "11", "20", "09", "01"]);
});
