import { fireEvent, screen } from "@testing-library/react-native";
import {
  fill,
  openApp,
  restartApp,
  setAppState,
  tap,
  tapButton,
  textOf,
  textsOf,
  wait,
} from "./app";
import { device } from "./device";

const zonesOf = (...names) =>
  names.map((ianaZone, position) => ({
    id: ianaZone,
    ianaZone,
    label: ianaZone.split("/")[1],
    position,
  }));

const add = async (query) => {
  await tap(screen.getByTestId("zone-add"));
  fireEvent.changeText(screen.getByTestId("zone-search"), query);
  await tap(screen.getAllByTestId("zone-option")[0]);
};

/** The world clock's screen tests, which run once for each kind of Intl. */
export const testWorldTime = () => {
  test("check 12: a zone is added once, under the city's name", async () => {
    await openApp("/world-time");
    expect(screen.getByText("Add a city to compare times.")).toBeOnTheScreen();
    await add("Mumbai");
    expect(textsOf("zone-row")).toEqual([
      "Mumbai23:00+5h 30m · UTC+5:30Wed 10 Mar",
    ]);
    await add("Delhi");
    expect(screen.getByText("Already in list.")).toBeOnTheScreen();
    expect(
      screen.getByText("That zone is your “Mumbai” row."),
    ).toBeOnTheScreen();
    await tapButton("Show");
    expect(textsOf("zone-label")).toEqual(["Mumbai"]);
  });

  test("rows turn on the minute, and follow the device's zone and clock on resume", async () => {
    jest.setSystemTime(Date.parse("2027-03-10T14:59:58Z"));
    await openApp("/world-time", {
      "world-zones": zonesOf("Asia/Seoul", "Europe/Kyiv", "Etc/GMT+12"),
    });
    expect(textsOf("zone-time")).toEqual(["23:59", "16:59", "02:59"]);
    await wait(2000);
    expect(textsOf("zone-time")).toEqual(["00:00", "17:00", "03:00"]);
    expect(textsOf("zone-date")[0]).toBe("Tomorrow, Thu 11 Mar");

    await setAppState("background");
    Object.assign(device, {
      timeZone: "Asia/Calcutta",
      uses24hourClock: false,
    });
    await wait(120_000);
    expect(textsOf("zone-time")[0]).toBe("00:00");
    await setAppState("active");
    expect([textsOf("zone-time")[0], textsOf("zone-offset")[0]]).toEqual([
      "12:02 AM",
      "+3h 30m",
    ]);
    expect(textOf(screen.getByTestId("device-time"))).toBe(
      "Here (Kolkata): Wed 10 Mar, 8:32 PM · UTC+5:30",
    );
  });

  test("details rename, move and delete a row, and Undo puts it back", async () => {
    await openApp("/world-time", {
      "world-zones": zonesOf("Asia/Seoul", "America/New_York", "Europe/Oslo"),
    });
    await tap(screen.getAllByTestId("zone-label")[1]);
    expect(
      screen.getByText("Clocks go forward 1h on 14 March 2027 at 02:00"),
    ).toBeOnTheScreen();
    await fill("label", "Office");
    await fill("label", "x".repeat(41));
    expect(screen.getByText("At most 40 characters.")).toBeOnTheScreen();
    await tapButton("Move up");
    await tapButton("Delete");
    expect(textsOf("zone-label")).toEqual(["Seoul", "Oslo"]);
    await tapButton("Undo");
    await restartApp("/world-time");
    expect(textsOf("zone-label")).toEqual(["Office", "Seoul", "Oslo"]);
  });

  test("the date field and the slider compare another time, and Now returns", async () => {
    await openApp("/world-time", {
      "world-zones": zonesOf("America/New_York"),
    });
    await fill("date", "2027-03-14");
    expect([textsOf("zone-time"), textsOf("zone-offset")]).toEqual([
      ["13:30"],
      ["−4h"],
    ]);
    fireEvent(screen.getByTestId("compare-slider"), "valueChange", 27);
    expect(textsOf("zone-time")).toEqual(["01:45"]);
    expect(screen.getByText("Not now")).toBeOnTheScreen();
    await tapButton("Now");
    expect(textsOf("zone-time")).toEqual(["12:30"]);
  });

  test("a zone that the engine does not know stays, and says so", async () => {
    await openApp("/world-time", {
      "world-zones": zonesOf("Mars/Olympus", "Asia/Seoul"),
    });
    expect(textsOf("zone-row")[0]).toBe(
      "OlympusThis device does not know this time zone.",
    );
    expect(textsOf("zone-time")).toEqual(["02:30"]);
  });
};
