import { deviceMarks, useDeviceMarks } from "../numbers/marks";
import { currencyCode, flag, oneOf, orNull, recordOf } from "./shapes";
import { createStored, useStored } from "./storage";

export const DECIMAL_CHOICES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const DEFAULTS = {
  /** null is Auto. */
  decimals: null,
  thousandsSep: true,
  /** null follows the device's region. */
  defaultCurrency: null,
  theme: "system",
  analyticsEnabled: false,
  opensOnCalculator: false,
};

export const settings = createStored({
  name: "settings",
  initial: DEFAULTS,
  shape: recordOf(
    {
      decimals: orNull(oneOf(DECIMAL_CHOICES)),
      thousandsSep: flag,
      defaultCurrency: orNull(currencyCode),
      theme: oneOf(["system", "light", "dark"]),
      analyticsEnabled: flag,
      opensOnCalculator: flag,
    },
    DEFAULTS,
  ),
});

export const changeSettings = (patch) =>
  settings.update((current) => ({ ...current, ...patch }));

let latest = {};

const formatOf = (marks, { decimals, thousandsSep }) => {
  const separator = thousandsSep ? marks.separator : "";
  const isSame =
    latest.marks === marks &&
    latest.format.decimals === decimals &&
    latest.format.separator === separator;
  if (!isSame) latest = { marks, format: { ...marks, separator, decimals } };
  return latest.format;
};

/** The format for `formatNumber`: the same object until a setting or the region changes it. */
export const getNumberFormat = () => formatOf(deviceMarks(), settings.get());

export const useNumberFormat = () =>
  formatOf(useDeviceMarks(), useStored(settings));
