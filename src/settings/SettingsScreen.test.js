import { fireEvent, screen } from "@testing-library/react-native";
import { Appearance } from "react-native";
import {
  fill,
  fillAll,
  openApp,
  tap,
  tapButton,
  textsOf,
  wait,
} from "../../test/app";
import { disk, storage, storedData } from "../../test/disk";

const open = async (tool) => {
  await tapButton("Back");
  await tap(screen.getByTestId(`tile-${tool}`));
};

test("number settings reach every screen", async () => {
  await openApp("/settings", {
    history: [
      {
        id: "a",
        expression: "10000÷3",
        result: "10000/3",
        createdAt: "2027-03-10T08:00:00.000Z",
      },
    ],
    "tool-drafts": [
      { toolId: "tip", fields: { amount: "10000", people: "3", tip: "0" } },
    ],
  });
  await fillAll({ decimals: "1", thousands: false });
  await open("history");
  expect(screen.getByText("3333.3")).toBeOnTheScreen();
  await open("tip");
  expect(textsOf("result-per-person")).toEqual(["3333.34"]);
});

test("the theme, the default currency and the analytics switch are applied and stored", async () => {
  const setScheme = jest.spyOn(Appearance, "setColorScheme");
  await openApp("/settings", {
    "tool-drafts": [{ toolId: "currency", fields: { from: "GBP", to: "CHF" } }],
  });
  await fillAll({ theme: "dark", analytics: true });
  expect(setScheme).toHaveBeenLastCalledWith("dark");
  expect(screen.getByText("Settings")).toHaveStyle({ color: "#f3f0f8" });
  await tap(screen.getByTestId("field-default-currency"));
  fireEvent.changeText(screen.getByTestId("currency-search"), "chf");
  await tap(screen.getByTestId("currency-option"));
  expect(storedData("settings")).toMatchObject({
    theme: "dark",
    analyticsEnabled: true,
    defaultCurrency: "CHF",
  });
  await open("currency");
  expect([...textsOf("field-from"), ...textsOf("field-to")]).toEqual([
    "CHFSwiss Franc",
    "USDUS Dollar",
  ]);
});

test("Clear all data asks first", async () => {
  await openApp("/settings", {
    "cycle-input": { lastStart: "2027-03-01", cycleLength: "30" },
  });
  await tapButton("Clear all data");
  await tap(screen.getByTestId("cancel"));
  expect(disk.size).toBe(1);
  await tapButton("Clear all data");
  await tap(screen.getByTestId("confirm"));
  expect(disk.size).toBe(0);
});

test("a refused write is shown", async () => {
  await openApp("/settings");
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
  await fill("theme", "dark");
  await wait();
  expect(screen.getByText("Couldn't save changes.")).toBeOnTheScreen();
});
