import * as fc from "fast-check";
import moment from "moment-timezone";
import { holds } from "../../../../test/property";
import { changesOf, offsetIn } from "../../../../test/zoneTruth";
import { DAY, HOUR, MINUTE, timeOf, wallOf } from "../../../time/wallTime";
import { ZONES } from "../places/placeIndex";
import { dayBands, phaseAt } from "../rows/dayBands";
import { weekendOf } from "../rules/weekends";
import { loadTimeline, timelineOf } from "../rules/zoneRules";
import { remarkOn, timeEntered } from "./chosenTime";
import { dayAround, daySteps, instantAlong, STEP } from "./daySteps";

const device = { uses24Hours: true };
const NOW = Date.parse("2027-01-06T12:00Z");

const CHANGES = ZONES.map(({ zone }) =>
  changesOf(zone)
    .filter(({ at }) => at > Date.UTC(2000, 0) && at < Date.UTC(2038, 0))
    .map((change) => ({ zone, ...change })),
).filter((changes) => changes.length > 0);

const anyChange = fc
  .constantFrom(...CHANGES)
  .chain((changes) => fc.constantFrom(...changes));

const enter = (zone, day, time, instant = NOW) => {
  const timeline = timelineOf(zone);
  const chosen = timeEntered({ timeline, instant, wall: wallOf(day, time) });
  return { ...chosen, remark: remarkOn({ timeline, device, ...chosen }) };
};

test("wall times entered around a zone's changes agree with moment-timezone", () => {
  const kinds = [0, 0, 0];
  holds(
    [anyChange, fc.integer({ min: -150, max: 150 })],
    ({ zone, at, before, after }, minutes) => {
      const timeline = loadTimeline(zone);
      const wall = at + (before + minutes) * MINUTE;
      const text = new Date(wall).toISOString().slice(0, 16);
      const readings = [before, after]
        .map((offset) => wall - offset * MINUTE)
        .filter(
          (instant) => instant + offsetIn(zone, instant) * MINUTE === wall,
        );
      const chosen = timeEntered({ timeline, instant: NOW, wall });
      expect([
        chosen.instant,
        chosen.skipped !== undefined,
        remarkOn({ timeline, device, ...chosen })?.other?.instant,
      ]).toEqual([
        moment.tz(text, zone).valueOf(),
        readings.length === 0,
        readings[1],
      ]);
      kinds[readings.length]++;
    },
    3000,
  );
  expect(Math.min(...kinds)).toBeGreaterThan(200);
});

test.each([
  [
    "America/New_York",
    "2027-03-14",
    "02:30",
    "Clocks skip 02:30 on Sun 14 Mar, so this is 03:30.",
  ],
  [
    "America/Nuuk",
    "2027-03-27",
    "23:30",
    "Clocks skip 23:30 on Sat 27 Mar, so this is 00:30.",
  ],
  [
    "America/New_York",
    "2027-11-07",
    "01:30",
    "01:30 comes twice. This is the first (UTC−4).",
  ],
  ["America/New_York", "2027-11-07", "02:00", undefined],
])("in %s, %s at %s says: %s", (zone, day, time, text) => {
  expect(enter(zone, day, time).remark?.text).toBe(text);
});

test("an edit within the second of a repeated hour stays in it", () => {
  const { other } = enter("America/New_York", "2027-11-07", "01:30").remark;
  expect(
    enter("America/New_York", "2027-11-07", "01:45", other.instant).instant,
  ).toBe(Date.parse("2027-11-07T06:45Z"));
});

test.each([
  ["America/New_York", "2027-03-14", 92, "00:00", "23:45"],
  ["America/New_York", "2027-11-07", 100, "00:00", "23:45"],
  ["Australia/Lord_Howe", "2027-04-04", 98, "00:00", "23:45"],
  ["America/Santiago", "2027-09-05", 92, "01:00", "23:45"],
  ["America/Santiago", "2027-04-03", 100, "00:00", "23:45"],
  ["America/Nuuk", "2027-03-27", 92, "00:00", "22:45"],
  ["Asia/Kathmandu", "2027-01-06", 96, "00:00", "23:45"],
])("in %s, %s has %i steps, from %s to %s", (zone, day, count, ...ends) => {
  const timeline = timelineOf(zone);
  const { instant } = enter(zone, day, "12:00");
  const { start, end } = dayAround({ timeline, instant });
  const { last } = daySteps({ start, end, instant });
  const timeAt = (step) => timeOf(timeline.wallAt(start + step * STEP));
  expect([last + 1, timeAt(0), timeAt(last)]).toEqual([count, ...ends]);
});

test("a strip marks each step of a day by the city's own clock and weekend, whichever of the two changes", () => {
  holds(
    [anyChange, fc.constantFrom(...ZONES), fc.boolean()],
    (change, other, isPanelChanging) => {
      const [panel, zone] = isPanelChanging
        ? [change.zone, other.zone]
        : [other.zone, change.zone];
      const day = dayAround({
        timeline: timelineOf(panel),
        instant: change.at,
      });
      const timeline = timelineOf(zone);
      const weekend = weekendOf(zone);
      const bands = dayBands({ timeline, weekend, ...day });
      const steps = Array.from(
        { length: (day.end - day.start) / STEP },
        (_, step) => day.start + step * STEP,
      );
      const truth = steps.map((instant) => {
        const hour =
          ((instant + offsetIn(zone, instant) * MINUTE) % DAY) / HOUR;
        if (hour < 7 || hour >= 22) return "night";
        const isOff = weekend.includes(moment.tz(instant, zone).day());
        return hour >= 9 && hour < 17 && !isOff ? "working" : "awake";
      });
      const drawnAt = (instant) =>
        bands.findLast(({ from, to }) => from <= instant && instant < to)
          ?.phase ?? "night";
      expect(steps.map(drawnAt)).toEqual(truth);
      expect(
        steps.map((instant) => phaseAt(timeline.wallAt(instant), weekend)),
      ).toEqual(truth);
    },
  );
});

test("a finger on a strip picks the nearest step, and never leaves the day", () => {
  holds([anyChange, fc.integer({ min: 0, max: 300 })], ({ zone, at }, x) => {
    const day = dayAround({ timeline: timelineOf(zone), instant: at });
    const finger = day.start + (x / 300) * (day.end - day.start);
    const instant = instantAlong(day, x / 300);
    expect((instant - day.start) % STEP).toBe(0);
    expect(instant).toBeLessThan(day.end);
    expect(
      Math.abs(instant - Math.min(finger, day.end - STEP)),
    ).toBeLessThanOrEqual(STEP / 2);
  });
});
