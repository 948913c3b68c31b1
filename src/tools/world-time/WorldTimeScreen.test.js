import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import {
  fill,
  restartApp,
  tap,
  tapButton,
  textsOf,
  wait,
} from "../../../test/app";
import { layOutList, pan } from "../../../test/gestures";
import { add, openWith } from "../../../test/worldTime";
import { testWorldTime } from "../../../test/worldTimeScreens";
import { ZONES } from "./places/placeIndex";

const THREE = ["Asia/Seoul", "America/New_York", "Europe/Oslo"];

testWorldTime();

test("details rename, move and delete a row, and Undo puts it back", async () => {
  await openWith(...THREE);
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

test("a name that is backspaced to nothing stays as it was", async () => {
  await openWith("Europe/Oslo");
  await tap(screen.getByTestId("zone-label"));
  for (const text of ["Osl", "Os", "O", ""]) await fill("label", text);
  expect(
    screen.getByText("Enter a name, or it stays “Oslo”."),
  ).toBeOnTheScreen();
  await restartApp("/world-time");
  expect(textsOf("zone-label")).toEqual(["Oslo"]);
});

test("several deleted rows are all undone into their places", async () => {
  await openWith(...THREE);
  for (const row of [1, 0, 0])
    await pan(screen.getAllByTestId("zone-label")[row], -130, 0);
  expect(textsOf("zone-label")).toEqual([]);
  for (const labels of [
    ["Oslo"],
    ["Seoul", "Oslo"],
    ["Seoul", "New York", "Oslo"],
  ]) {
    await tapButton("Undo");
    expect(textsOf("zone-label")).toEqual(labels);
  }
});

test("a row is dragged as soon as the list appears", async () => {
  await openWith(...THREE);
  layOutList((row) => ({ x: 0, y: 80 * row, width: 350, height: 80 }), 500);
  await pan(screen.getAllByTestId("zone-handle")[0], 0, 160);
  expect(textsOf("zone-label")).toEqual(["New York", "Oslo", "Seoul"]);
});

test("a city that was just added is scrolled to, however late the list is laid out", async () => {
  await openWith(...ZONES.slice(0, 29).map(({ zone }) => zone));
  await add("Reykjavik");
  await wait(1000);
  layOutList((row) => ({ x: 0, y: 80 * row, width: 350, height: 80 }), 500);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ y: 30 * 80 - 500 }),
  );
});

test("a screen reader chooses a row's zone and moves the slider", async () => {
  await openWith(...THREE);
  const perform = (element, actionName) =>
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  const slider = () =>
    screen.getByRole("adjustable", { name: "Compare another time" });
  perform(screen.getByRole("button", { name: /^Seoul/ }), "choose");
  perform(slider(), "increment");
  await wait();
  expect(slider()).toHaveAccessibilityValue({ text: "02:45" });
});
