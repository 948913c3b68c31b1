import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { openApp, restartApp, tap, tapButton, textOf } from "../../test/app";
import { TOOLS } from "./catalog";

const tiles = () =>
  screen.getAllByTestId(/^tile-/).map(({ props }) => props.testID.slice(5));

test.each(TOOLS)(
  "$name opens directly, and Back leads home, where it is marked",
  async ({ id, name }) => {
    await openApp(`/${id}`);
    expect(textOf(screen.getAllByRole("heading")[0])).toBe(name);
    await tapButton("Back");
    expect(textOf(screen.getByTestId(`tile-${id}`))).toBe(`${name}Last used`);
  },
);

test("a stored order with missing and unknown ids still gives 18 tiles", async () => {
  await openApp("/", {
    "tool-order": {
      toolIds: ["vat", "abacus", "tip"],
      lastUsedToolId: "abacus",
    },
  });
  expect(new Set(tiles()).size).toBe(18);
  expect(tiles().slice(0, 3)).toEqual(["vat", "tip", "calculator"]);
});

test("a long press reorders without dragging, and Android's back button leaves", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await openApp("/");
  fireEvent(screen.getByTestId("tile-world-time"), "longPress");
  await tapButton("Move World time earlier");
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.getByText("Calculators")).toBeOnTheScreen();
  await restartApp("/");
  expect(tiles().slice(0, 3)).toEqual(["calculator", "world-time", "history"]);
  await tap(screen.getByTestId("tile-tip"));
  expect(
    screen.getByText("Bill amount", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
