import { fireEvent, screen, within } from "@testing-library/react-native";
import { fill, tap, tapButton, textsOf, wait } from "../../../../test/app";
import { device } from "../../../../test/device";
import { pan } from "../../../../test/gestures";
import { add, deviceRow, openWith, pick } from "../../../../test/worldTime";
import { ZONES } from "../places/placeIndex";

const slideTo = (step) =>
  fireEvent(
    screen.getByTestId("compare-slider", { includeHiddenElements: true }),
    "valueChange",
    step,
  );

const fields = () =>
  ["date", "time"].map((name) => textsOf(`field-${name}`)[0]).join(" ");

test("the date and the slider compare another time, and Now returns", async () => {
  await openWith("America/New_York");
  await pick("date", "2027-03-14");
  expect([textsOf("zone-time"), textsOf("zone-offset")]).toEqual([
    ["13:30"],
    ["−4h"],
  ]);
  slideTo(27);
  expect(textsOf("zone-time")).toEqual(["01:45"]);
  expect(screen.getByText("Not now")).toBeOnTheScreen();
  await tapButton("Now");
  expect(textsOf("zone-time")).toEqual(["12:30"]);
  expect(screen.queryByTestId("day-strip")).toBeNull();
});

test("a tap on a time makes it the panel's zone, in which the slider is read", async () => {
  await openWith("Asia/Tokyo");
  await tap(screen.getByTestId("zone-time"));
  expect(fields()).toBe("2027-03-11 02:30");
  slideTo(0);
  expect(textsOf("zone-row")).toEqual([
    "Tokyo00:00+9h · UTC+9Next day, Thu 11 Mar",
  ]);
  await tap(screen.getByTestId("device-time"));
  expect(fields()).toBe("2027-03-10 15:00");
});

test("a skipped time says so and moves on, and is kept for another date", async () => {
  await openWith("America/New_York");
  await fill("zone", "America/New_York");
  await pick("date", "2027-03-14");
  await pick("time", "02:30");
  expect(
    screen.getByText("Clocks skip 02:30 on Sun 14 Mar, so this is 03:30."),
  ).toBeOnTheScreen();
  expect(fields()).toBe("2027-03-14 03:30");
  await pick("date", "2027-03-15");
  expect(fields()).toBe("2027-03-15 02:30");
  expect(screen.queryByText(/skip/)).toBeNull();
});

test("a time that comes twice says so, and both are reached", async () => {
  await openWith("America/New_York");
  await fill("zone", "America/New_York");
  await pick("time", "01:30");
  await pick("date", "2027-11-07");
  expect(deviceRow()).toContain("05:30");
  await tapButton("Show second");
  expect(
    screen.getByText("01:30 comes twice. This is the second (UTC−5)."),
  ).toBeOnTheScreen();
  expect(deviceRow()).toContain("06:30");
  await tapButton("Show first");
  expect(deviceRow()).toContain("05:30");
});

test("the pickers do not apply the device's clock change to another zone", async () => {
  device.timeZone = "America/New_York";
  await openWith("Asia/Tokyo");
  await fill("zone", "Asia/Tokyo");
  await pick("date", "2027-03-14");
  await pick("time", "02:37");
  expect(textsOf("zone-time")).toEqual(["02:37"]);
  expect(await pick("time", "02:38")).toBe("02:37");
});

test("a date out of range is refused, and moves nothing", async () => {
  await openWith("Asia/Tokyo");
  await pick("date", "1972-12-31");
  expect(screen.getByText("Years 1973 to 2099.")).toBeOnTheScreen();
  expect(textsOf("zone-date")).toEqual(["Tomorrow, Thu 11 Mar"]);
});

test("a strip places working hours and the moment in a day of 25 hours", async () => {
  await openWith("America/New_York");
  await pick("date", "2027-10-31");
  await pick("time", "14:00");
  const row = within(screen.getByTestId("zone-row"));
  // London's day starts at 23:00 UTC, and New York works from 13:00 UTC.
  expect(row.getByTestId("band-working")).toHaveStyle({
    left: "56%",
    width: "32%",
  });
  expect(row.getByTestId("day-mark")).toHaveStyle({ left: "60%" });
  expect(row.getByLabelText("Working")).toBeOnTheScreen();
});

test("all 30 rows follow a slider that is never let go", async () => {
  await openWith(...ZONES.slice(0, 29).map(({ zone }) => zone), "Etc/UTC");
  slideTo(2);
  await wait(1000);
  slideTo(4);
  expect(screen.getAllByTestId("day-strip")).toHaveLength(31);
  expect(textsOf("zone-time").at(-1)).toBe("01:00");
});

test("a compared moment goes with the last row, and the panel's zone with its own", async () => {
  await openWith("Asia/Tokyo", "Europe/Oslo");
  await fill("zone", "Asia/Tokyo");
  await pick("date", "2027-06-01");
  await pan(screen.getAllByTestId("zone-label")[0], -130, 0);
  expect(fields()).toBe("2027-05-31 18:30");
  await pan(screen.getByTestId("zone-label"), -130, 0);
  await add("Tokyo");
  expect(fields()).toBe("2027-03-10 17:30");
  expect(screen.queryByText("Not now")).toBeNull();
});
