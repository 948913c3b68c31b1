import { cleanup } from "@testing-library/react-native";
import "react-native-sortables";
import { clearAllData } from "../src/state/storage";
import { resetDevice } from "./device";

// Sortables starts a real timer when it loads, which must fire before time is faked.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 50)));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-10T17:30:00Z") });
  jest.clearAllMocks();
  resetDevice();
  await clearAllData();
});

// Any other warning fails its test. The last of these is for the mocked ScrollView.
const FROM_LIBRARIES =
  /is deprecated in StrictMode|animatedRef is not initialized/;
const warnings = [];
console.warn = console.error = (...parts) => warnings.push(parts.join(" "));

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  expect(
    warnings.splice(0).filter((warning) => !FROM_LIBRARIES.test(warning)),
  ).toEqual([]);
});
