// What moment-timezone, which has its own copy of the rules, says of a zone.
import moment from "moment-timezone";
import { remembered } from "../src/memo/remembered";
import { MINUTE } from "../src/time/wallTime";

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

/** From a release's packed data: the offsets under a name, or undefined if it lacks that name. */
export const offsetsInRelease = ({ zones, links }) => {
  const lines = new Map(zones.map((line) => [line.split("|")[0], line]));
  for (const [target, name] of links.map((link) => link.split("|")))
    lines.set(name, lines.get(target));
  return remembered((name) => {
    const rules = lines.has(name) && new moment.tz.Zone(lines.get(name));
    return rules ? (instant) => 0 - rules.utcOffset(instant) : undefined;
  });
};

/** What `run` returns while Intl has the zones that `offsetsOf(name)` gives. */
export const withEngine = (offsetsOf, run) => {
  const { DateTimeFormat } = Intl;
  Intl.DateTimeFormat = function StandIn(locale, { timeZone }) {
    const offsetAt = offsetsOf(timeZone);
    if (!offsetAt) throw new RangeError("Invalid time zone");
    const format = (instant) =>
      new Date(instant + offsetAt(instant) * MINUTE)
        .toISOString()
        .replace(/(\d+)-(\d+)-(\d+)T(\d+:\d+).*/, "$2/$3/$1, $4");
    return { format };
  };
  try {
    return run();
  } finally {
    Intl.DateTimeFormat = DateTimeFormat;
  }
};
