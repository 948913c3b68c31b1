import { getLocales } from "expo-localization";

let mark;

/** The device's decimal mark: "," or ".". */
export const decimalMark = () =>
  (mark ??= getLocales()[0].decimalSeparator === "," ? "," : ".");
