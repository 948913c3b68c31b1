import { MINUTE } from "./wallTime";

/**
 * A function from an instant to a zone's UTC offset in minutes, by this
 * engine's own rules; undefined if the engine does not know the name.
 *
 * It reads the digits of `format()`, since on Hermes `formatToParts` is
 * unreliable and midnight can print as 24.
 */
export const engineOffsets = (timeZone) => {
  let formatter;
  try {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
  } catch {
    return undefined;
  }
  return (instant) => {
    const [month, day, year, hour, minute] = formatter
      .format(instant)
      .match(/\d+/g);
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall / MINUTE - Math.floor(instant / MINUTE);
  };
};
