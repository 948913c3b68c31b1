// What moment-timezone, which has its own copy of the rules, says of a zone.
import moment from "moment-timezone";

export const offsetIn = (zone, instant) =>
  0 - moment.tz.zone(zone).utcOffset(instant);

/** Each change of the clocks: `{ at, before, after }`. */
export const changesOf = (zone) => {
  const { untils, offsets } = moment.tz.zone(zone);
  return untils
    .slice(0, -1)
    .map((at, index) => ({
      at,
      before: 0 - offsets[index],
      after: 0 - offsets[index + 1],
    }))
    .filter(({ before, after }) => before !== after);
};
