// The one place that knows how the device writes numbers.
import { getLocales, useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import habits from "./data/habits.json";

const LATIN_POINT = /^[.,]$/;
const LATIN_SEPARATOR = /^[.,'’\u00a0\u202f]$/;

/**
 * The marks for Latin digits in one of expo-localization's locales.
 *
 * The last group has three digits and the others `groupSize`, in a whole part of
 * `groupsFrom` digits or more. `pointGroups` is whether 1.299 may be thousands.
 */
export const marksOf = (locale) => {
  const { languageCode, regionCode, decimalSeparator } = locale;
  const {
    latinPoint = ".",
    groupSize = 3,
    groupsFrom = 4,
    pointGroups = false,
  } = habits.byLocale[`${languageCode}-${regionCode}`] ??
  habits.byLocale[languageCode] ??
  {};
  const point = LATIN_POINT.test(decimalSeparator)
    ? decimalSeparator
    : latinPoint;
  const reported = locale.digitGroupingSeparator?.replace(" ", "\u00a0");
  const otherMark = point === "." ? "," : ".";
  const separator =
    LATIN_SEPARATOR.test(reported) && reported !== point ? reported : otherMark;
  return {
    region: regionCode,
    point,
    separator,
    groupSize,
    groupsFrom,
    pointGroups: separator === "." || (pointGroups && point === ","),
  };
};

/** The device's marks: the same object until its region changes. */
export const useDeviceMarks = create(() => marksOf(getLocales()[0]));

export const deviceMarks = useDeviceMarks.getState;

/** Keeps the marks up to date. A screen has one, since each `useLocales` asks the device anew. */
export const RegionWatcher = () => {
  const [locale] = useLocales();
  useLayoutEffect(() => {
    const marks = marksOf(locale);
    if (!shallow(marks, deviceMarks())) useDeviceMarks.setState(marks);
  }, [locale]);
  return null;
};
