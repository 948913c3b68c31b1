import { act, fireEvent, screen, within } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import {
  openApp,
  restartApp,
  tap,
  tapButton,
  textOf,
  textsOf,
  wait,
} from "../../../test/app";
import { device } from "../../../test/device";
import { disk, storage, storedData } from "../../../test/disk";
import { readAgain } from "../../state/storage";
import { KEYS } from "./keypad/keys";

const finger = (symbol, phase) =>
  act(() =>
    getByGestureTestId(`key-${KEYS[symbol].id}-touch`).handlers[phase]({}),
  );

const type = async (keys) => {
  for (const symbol of keys) {
    finger(symbol, "onBegin");
    finger(symbol, "onFinalize");
  }
  await wait();
};

const expression = () =>
  textOf(screen.getByTestId("expression")).replace(/\s/g, "");
const result = () => textOf(screen.getByTestId("result"));

const entry = (number) => ({
  id: `e${number}`,
  expression: `${number}+1`,
  result: `${number + 1}`,
  createdAt: "2027-03-09T08:00:00.000Z",
});

test("checks 1 and 2: a sum is saved, and loads from History after a restart", async () => {
  await openApp("/");
  await tap(screen.getByTestId("tile-calculator"));
  await type("12+3×4=");
  expect(result()).toBe("24");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "equals 24",
  );
  await type("C");

  await restartApp("/history");
  expect(textsOf("history-row")).toEqual(["12 + 3 × 42417:30"]);
  await tap(screen.getByTestId("history-row"));
  expect(expression()).toBe("12+3×4");
});

test("check 3: dividing by zero says so only at =, and saves nothing", async () => {
  await openApp("/calculator");
  await type("5÷0");
  expect(result()).toBe("");
  await type("=");
  expect(result()).toBe("Cannot divide by zero");
  await tapButton("History");
  expect(screen.getByText("No calculations yet.")).toBeOnTheScreen();
});

test("a key acts on touch with a haptic, also under a second thumb", async () => {
  await openApp("/calculator");
  finger("1", "onBegin");
  finger("2", "onBegin");
  expect(expression()).toBe("12");
  expect(
    Platform.OS === "ios"
      ? Haptics.impactAsync
      : Haptics.performAndroidHapticsAsync,
  ).toHaveBeenCalledTimes(2);
  await wait();
});

test("backspace repeats only while it is held", async () => {
  await openApp("/calculator");
  await type("123456789");
  finger("⌫", "onBegin");
  await wait(600);
  finger("⌫", "onFinalize");
  await wait(600);
  expect(expression()).toBe("12,345");
});

test("a screen reader works the keys", async () => {
  await openApp("/calculator");
  for (const name of ["7", "Times", "6", "Equals"]) {
    fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    });
  }
  await wait();
  expect(result()).toBe("42");
});

test("a key renders no other key and writes no History", async () => {
  await openApp("/calculator", { history: [entry(1)] });
  const writes = jest.spyOn(storage, "setItem");
  const others = () => screen.getByTestId("key-9").props;
  const before = others();
  await type("12+3");
  expect(others()).toBe(before);
  expect(new Set(writes.mock.calls.map(([key]) => key))).toEqual(
    new Set(["calculators/tool-drafts"]),
  );
  writes.mockRestore();
});

test("a tap moves the caret, and the sum and caret outlast a restart", async () => {
  await openApp("/calculator");
  await type("23");
  fireEvent.press(screen.getByTestId("expression"), {
    nativeEvent: { locationX: 0 },
  });
  await restartApp("/calculator");
  await type("1");
  expect(expression()).toBe("123");
});

test("a long press pastes, and a tap on the result copies it", async () => {
  await openApp("/calculator");
  for (const text of ["3,000*4", "three"]) {
    device.clipboard = text;
    fireEvent(screen.getByTestId("expression"), "longPress");
    await tapButton("Paste");
    await wait();
    expect(expression()).toBe("3,000×4");
  }
  expect(screen.getByText(/not a number or a sum/)).toBeOnTheScreen();
  await tap(screen.getByTestId("result"));
  expect(device.clipboard).toBe("12000");
});

test("the latest entries show above the sum, and a tap inserts the exact result", async () => {
  await openApp("/calculator");
  fireEvent(screen.getByTestId("tape"), "layout", {
    nativeEvent: { layout: { width: 300, height: 100 } },
  });
  await type("1÷3=C6×");
  await tap(within(screen.getByTestId("tape")).getByRole("button"));
  expect([expression(), result()]).toEqual(["6×≈0.3333333333", "2"]);
});

test("History keeps the newest 200, and an undone delete returns to its place", async () => {
  await openApp("/calculator", {
    history: Array.from({ length: 200 }, (_, index) => entry(index)),
  });
  await type("7=");
  const saved = storedData("history");
  expect([saved.length, saved[0].expression, saved.at(-1).id]).toEqual([
    200,
    "7",
    "e198",
  ]);

  await tapButton("History");
  expect(screen.getAllByRole("heading").map(textOf)).toEqual([
    "History",
    "Today",
    "Yesterday",
  ]);
  await tapButton("Delete 1 + 1");
  expect(storedData("history")).toHaveLength(199);
  await tapButton("Undo");
  expect(storedData("history")).toEqual(saved);
});

test("what is typed during a slow read of History joins what was stored", async () => {
  await openApp("/calculator");
  const text = JSON.stringify({ version: 1, data: [entry(1)] });
  disk.set("calculators/history", text);
  jest
    .spyOn(storage, "getItem")
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5000, text)),
    );
  readAgain("calculators/history");
  await type("2×4=");
  expect(result()).toBe("8");
  await wait(5000);
  expect(storedData("history").map((saved) => saved.expression)).toEqual([
    "2×4",
    "1+1",
  ]);
});
