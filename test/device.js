const DEFAULTS = {
  timeZone: "Europe/London",
  uses24hourClock: true,
  decimalSeparator: ".",
  regionCode: "US",
  isConnected: true,
  clipboard: "",
};

/** What the stand-ins for the native modules report. Tests change it. */
export const device = { ...DEFAULTS };

export const resetDevice = () => Object.assign(device, DEFAULTS);
