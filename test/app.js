// Drives the whole app, with its real router, as a user of a phone would.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { AppState, Platform } from "react-native";
import { clearAllData, readAgain } from "../src/state/storage";
import { disk } from "./disk";

export const wait = (milliseconds = 50) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Starts the app at a route, from what is on disk. `stored` is put there first. */
export const openApp = async (route, stored = {}) => {
  for (const [name, data] of Object.entries(stored)) {
    disk.set(`calculators/${name}`, JSON.stringify({ version: 1, data }));
  }
  await readAgain();
  render(<ExpoRoot context={getMockContext("src/app")} location={route} />);
  await wait();
};

/** Ends the app, with all that it holds in memory, and starts it from what it has written. */
export const restartApp = async (route) => {
  await wait();
  screen.unmount();
  const written = [...disk];
  await clearAllData();
  written.forEach((entry) => disk.set(...entry));
  await openApp(route);
};

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([type, listener], index) => {
      const { remove } = AppState.addEventListener.mock.results[index].value;
      if (type === "change" && remove.mock.calls.length === 0) listener(state);
    });
  });

export const tap = async (element) => {
  fireEvent.press(element);
  await wait();
};

export const tapButton = (name) => tap(screen.getByRole("button", { name }));

export const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

export const textsOf = (testID) => screen.queryAllByTestId(testID).map(textOf);

const pickDate = async (field, day) => {
  const date = new Date(`${day}T12:00`);
  await tap(field);
  if (Platform.OS === "android") {
    await act(async () =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    );
  } else {
    fireEvent(screen.getByTestId("date-wheels"), "valueChange", {}, date);
    await tap(screen.getByTestId("confirm"));
  }
};

/** Sets a field of any kind. `row` counts fields that share a name. */
export const fill = async (name, value, row = 0) => {
  const button = screen.queryByTestId(`field-${name}-${value}`);
  if (button) return tap(button);

  const opener = screen.queryAllByTestId(`open-${name}`)[row];
  if (opener) {
    await tap(opener);
    fireEvent(screen.getByTestId(`field-${name}`), "valueChange", value);
    return tapButton("Done");
  }

  const field = screen.getAllByTestId(`field-${name}`)[row];
  if (field.type === "View") return pickDate(field, value);
  fireEvent(
    field,
    field.type === "TextInput" ? "changeText" : "valueChange",
    value,
  );
  return wait(0);
};

export const fillAll = async (fields) => {
  for (const [name, value] of Object.entries(fields)) await fill(name, value);
};
