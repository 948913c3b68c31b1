import { useMemo } from "react";
import { decimalMark } from "../numbers/decimalMark";
import { currencyCode, flag, oneOf, orNull, recordOf } from "./shapes";
import { createStored } from "./storage";

export const DECIMAL_CHOICES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const DEFAULTS = {
  /** null is Auto. */
  decimals: null,
  thousandsSep: true,
  /** null follows the device's region. */
  defaultCurrency: null,
  theme: "system",
  analyticsEnabled: false,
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
    },
    DEFAULTS,
  ),
});

export const changeSettings = (patch) =>
  settings.update((current) => ({ ...current, ...patch }));

/** The options of `formatNumber`, as the settings and the device have them. */
export const useNumberFormat = () => {
  const { decimals, thousandsSep } = settings.useValue();
  return useMemo(() => {
    // Where the comma is the decimal mark, 1,234 would read back as 1.234.
    const separator = decimalMark() === "," ? "\u202f" : ",";
    return { decimals, separator: thousandsSep ? separator : "" };
  }, [decimals, thousandsSep]);
};
