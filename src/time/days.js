// A calendar day is text, yyyy-MM-dd, and belongs to no zone.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";

const partsOf = (day) => [
  Number(day.slice(0, 4)),
  day.slice(5, 7) - 1,
  Number(day.slice(8)),
];

export const isDay = (text) =>
  typeof text === "string" &&
  /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
  isExists(...partsOf(text));

/** Local noon, which no clock change moves into another day. */
const toDate = (day) => new Date(...partsOf(day), 12);

const toDay = (date) => lightFormat(date, "yyyy-MM-dd");

export const daysLater = (day, count) => toDay(addDays(toDate(day), count));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(toDate(to), toDate(from));
