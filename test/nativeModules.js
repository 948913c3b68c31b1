// Stand-ins for the native modules that only screens use.
import "./deviceModules";

jest.mock("expo-clipboard", () => {
  const { device } = require("./device");
  return {
    getStringAsync: async () => device.clipboard,
    setStringAsync: async (text) =>
      Boolean(Object.assign(device, { clipboard: text })),
  };
});

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `calculator://${path}`,
  addEventListener: () => ({ remove: () => {} }),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
