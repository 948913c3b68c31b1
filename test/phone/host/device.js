// The phone that the host plays: a British one with a notch.

export const SCREEN = { width: 393, height: 852, scale: 3, fontScale: 1 };

export const SAFE_AREA = {
  frame: { x: 0, y: 0, width: SCREEN.width, height: SCREEN.height },
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
};

export const LOCALE = {
  languageTag: "en-GB",
  languageCode: "en",
  regionCode: "GB",
  currencyCode: "GBP",
  decimalSeparator: ".",
  digitGroupingSeparator: ",",
};

export const CALENDAR = { timeZone: "Europe/London", uses24hourClock: true };
