const UNKNOWN_ZONES =
  /^(Europe\/Kyiv|Asia\/Kolkata|America\/Coyhaique|Etc\/GMT.+)$/;

/** Gives Intl the faults that Hermes has on one phone or another. */
export const installHermesIntl = () => {
  const { DateTimeFormat } = Intl;
  delete Intl.supportedValuesOf;
  Intl.DateTimeFormat = function HermesDateTimeFormat(locale, options = {}) {
    if (UNKNOWN_ZONES.test(options.timeZone))
      throw new RangeError("Invalid timezone name!");
    const formatter = new DateTimeFormat(locale, {
      ...options,
      hour12: undefined,
      hourCycle: "h24",
    });
    return { format: (date) => formatter.format(date).replace(", ", " at ") };
  };
};
