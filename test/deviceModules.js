// Stand-ins for the native modules that hold data.

jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./disk").storage,
);

jest.mock("expo-localization", () => {
  const { device, useLocale } = require("./device");
  return {
    getLocales: () => [device],
    getCalendars: () => [device],
    useLocales: () => [useLocale()],
  };
});

jest.mock("@react-native-community/netinfo", () => {
  const { device } = require("./device");
  return {
    configure: jest.fn(),
    refresh: async () => device,
    useNetInfo: () => device,
  };
});
