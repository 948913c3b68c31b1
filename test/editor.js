import { pressKey, sumOf } from "../src/tools/calculator/sum/editing";

/** The editor's outcome after the last of some keys. */
export const pressAll = (keys, sum = sumOf([])) =>
  [...keys].reduce((last, key) => pressKey(last.sum, key), { sum });
