// Stand-ins for the native modules that hold data.

jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./disk").storage,
);

jest.mock("expo-localization", () => {
  const { device } = require("./device");
  return { getLocales: () => [device], getCalendars: () => [device] };
});

jest.mock("expo-localization/build/ExpoLocalization", () => {
  const { localeListeners } = require("./device");
  return { addLocaleListener: (listener) => localeListeners.add(listener) };
});

jest.mock("@react-native-community/netinfo", () => {
  const { device } = require("./device");
  return {
    configure: jest.fn(),
    refresh: async () => device,
    useNetInfo: () => device,
  };
});
