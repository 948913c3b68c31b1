import { create } from "zustand";

/** What expo-localization reports of a language tag, such as "de-DE". */
export const localeOf = (languageTag) => {
  const { language, region } = new Intl.Locale(languageTag);
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1234567.5);
  const mark = (name) => parts.find(({ type }) => type === name).value;
  return {
    languageTag,
    languageCode: language,
    regionCode: region ?? null,
    decimalSeparator: mark("decimal"),
    digitGroupingSeparator: mark("group"),
  };
};

const DEFAULTS = {
  ...localeOf("en-US"),
  timeZone: "Europe/London",
  uses24hourClock: true,
  isConnected: true,
  clipboard: "",
};

/** What the stand-ins for the native modules report. Tests change it. */
export const device = { ...DEFAULTS };

export const useLocale = create(() => DEFAULTS);

const changeDevice = (patch) => {
  Object.assign(device, patch);
  useLocale.setState(patch);
};

/** Changes the device's language and region. While the app is open, call it in `act`. */
export const setLocale = (languageTag) => changeDevice(localeOf(languageTag));

export const resetDevice = () => changeDevice(DEFAULTS);
