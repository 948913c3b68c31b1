import moment from "moment-timezone";
import newRules from "../../../../test/cases/world-time-new-rules.json";
import cases from "../../../../test/cases/world-time.json";
import { device } from "../../../../test/device";
import { deviceClock } from "../../../time/deviceClock";
import { DAY, dayOf, HOUR, MINUTE, formatTime } from "../../../time/wallTime";
import { clockFace, formatNextChange } from "../clockFace";
import { daySteps, sameTimeOn, STEP } from "../daySteps";
import { ZONES } from "../places/placeIndex";
import { RULE_CHANGES } from "./ruleChanges";
import { loadTimeline, timelineOf } from "./zoneRules";

const momentOf = (zone, now, timeZone = "UTC") => {
  device.timeZone = timeZone;
  return {
    timeline: timelineOf(zone),
    instant: Date.parse(now),
    device: deviceClock(),
  };
};

const faceOf = (...where) => clockFace(momentOf(...where));

const minutesIn = (difference) => {
  const part = (unit) =>
    Number(difference.match(new RegExp(`(\\d+)${unit}`))?.[1] ?? 0);
  return (difference.startsWith("−") ? -1 : 1) * (part("h") * 60 + part("m"));
};

/** Makes Intl answer every zone with these rules. */
const withEngine = (offsetAt, run) => {
  const utc = new Intl.DateTimeFormat("en-US", {
    timeZone: "UTC",
    dateStyle: "short",
    timeStyle: "short",
    hourCycle: "h23",
  });
  const format = (instant) =>
    utc
      .format(instant + offsetAt(instant) * MINUTE)
      .replace(/\/(\d\d),/, "/20$1,");
  const spy = jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(() => ({ format }));
  run();
  spy.mockRestore();
};

test.each([...cases, ...newRules])("$zone at $now: $why", (expected) => {
  const at = momentOf(expected.zone, expected.now, expected.device);
  const { time, difference } = clockFace(at);
  expect(expected).toMatchObject({
    time,
    date: dayOf(at.timeline.wallAt(at.instant)),
    utcOffsetMinutes: at.timeline.offsetAt(at.instant),
    offsetFromDeviceMinutes: minutesIn(difference),
  });
});

const differences = (zone, from, to) => {
  const truth = moment.tz.zone(zone);
  const days = Array.from(
    { length: Math.ceil((to - from) / DAY) },
    (_, day) => from + day * DAY + (day % 24) * HOUR,
  );
  const edges = truth.untils
    .filter((at) => at >= from && at < to)
    .flatMap((at) => [at - MINUTE, at]);
  return [...days, ...edges]
    .filter((at) => timelineOf(zone).offsetAt(at) + truth.utcOffset(at) !== 0)
    .map((at) => `${zone} ${new Date(at).toISOString()}`);
};

test("every bundled zone agrees with moment-timezone through 2027", () => {
  expect(ZONES.length).toBeGreaterThan(440);
  expect(
    ZONES.flatMap(({ place }) =>
      differences(place.zone, Date.UTC(2027), Date.UTC(2028)),
    ),
  ).toEqual([]);
});

test.each([...RULE_CHANGES.keys()])(
  "%s is right before and after its rules changed",
  (zone) => {
    expect(differences(zone, Date.UTC(2021), Date.UTC(2031))).toEqual([]);
  },
);

test("a rule change corrects a stale engine, and leaves a later one alone", () => {
  const [winter, later] = [Date.UTC(2027, 0, 6), Date.UTC(2030, 0)];
  withEngine(
    () => -480,
    () => expect(loadTimeline("America/Vancouver").offsetAt(winter)).toBe(-420),
  );
  withEngine(
    (instant) => (instant < later ? -420 : -480),
    () =>
      expect(loadTimeline("America/Vancouver").offsetAt(later + DAY)).toBe(
        -480,
      ),
  );
});

test("the offset from a stale device is from the clock that it shows", () => {
  timelineOf("America/Los_Angeles").offsetAt(Date.parse("2027-01-06T12:00Z"));
  withEngine(
    () => -480,
    () => {
      expect(
        faceOf("America/Los_Angeles", "2027-01-06T12:00Z", "America/Vancouver")
          .difference,
      ).toBe("Same time");
    },
  );
});

test.each([
  [
    "Asia/Kolkata",
    "2027-01-06T12:00Z",
    "UTC",
    {
      difference: "+5h 30m",
      utcOffset: "UTC+5:30",
      date: "Wed 6 Jan",
      isDaytime: true,
    },
  ],
  [
    "Asia/Kolkata",
    "2027-01-06T12:30Z",
    "Asia/Kathmandu",
    { difference: "−15m", isDaytime: false },
  ],
  [
    "America/New_York",
    "2027-12-31T15:00Z",
    "Asia/Tokyo",
    { date: "Yesterday, Fri 31 Dec" },
  ],
  ["Asia/Tokyo", "2027-12-31T15:00Z", "UTC", { date: "Tomorrow, Sat 1 Jan" }],
  [
    "Pacific/Pago_Pago",
    "2027-01-06T10:30Z",
    "Pacific/Kiritimati",
    { date: "2 days behind, Tue 5 Jan", difference: "−25h" },
  ],
  [
    "Pacific/Kiritimati",
    "2027-01-06T10:30Z",
    "Pacific/Pago_Pago",
    { date: "2 days ahead, Thu 7 Jan" },
  ],
  ["Europe/Dublin", "2027-07-01T12:00Z", "UTC", { isDaylightTime: true }],
  ["Europe/Dublin", "2027-01-01T12:00Z", "UTC", { isDaylightTime: false }],
  ["Australia/Sydney", "2027-01-06T12:00Z", "UTC", { isDaylightTime: true }],
  ["America/Vancouver", "2027-07-01T12:00Z", "UTC", { isDaylightTime: false }],
  ["Asia/Seoul", "2027-07-01T12:00Z", "UTC", { isDaylightTime: false }],
  ["America/New_York", "2027-02-28T06:59Z", "UTC", { notice: undefined }],
  [
    "America/New_York",
    "2027-02-28T07:00Z",
    "UTC",
    { notice: "Clocks go forward 1h on 14 March" },
  ],
  [
    "America/New_York",
    "2027-03-14T07:00Z",
    "UTC",
    { notice: undefined, isDaylightTime: true },
  ],
  [
    "Australia/Lord_Howe",
    "2027-04-01T00:00Z",
    "UTC",
    { notice: "Clocks go back 30m on 4 April" },
  ],
])("%s at %s, seen from %s, says %j", (zone, now, timeZone, face) => {
  expect(faceOf(zone, now, timeZone)).toMatchObject(face);
});

test("the next change is named in full", () => {
  expect(
    ["Antarctica/Troll", "Asia/Seoul"].map((zone) =>
      formatNextChange(momentOf(zone, "2027-01-06T12:00Z")),
    ),
  ).toEqual([
    "Clocks go forward 2h on 28 March 2027 at 01:00",
    "None in the next 12 months",
  ]);
});

test.each([
  ["America/New_York", "2027-03-14", 92, "00:00", "23:45"],
  ["America/New_York", "2027-11-07", 100, "00:00", "23:45"],
  ["Australia/Lord_Howe", "2027-04-04", 98, "00:00", "23:45"],
  ["America/Santiago", "2027-09-05", 92, "01:00", "23:45"],
  ["America/Santiago", "2027-04-03", 100, "00:00", "23:45"],
  ["America/Nuuk", "2027-03-27", 92, "00:00", "22:45"],
  ["Asia/Kathmandu", "2027-01-06", 96, "00:00", "23:45"],
])("in %s, %s has %i steps, from %s to %s", (zone, day, count, first, last) => {
  const timeline = timelineOf(zone);
  const late = timeline.instantAt(Date.parse("2027-01-01T23:50Z"));
  const steps = daySteps({
    timeline,
    instant: sameTimeOn({ timeline, instant: late, day }),
  });
  const timeAt = (step) =>
    formatTime(timeline.wallAt(steps.start + step * STEP), true);
  expect([
    steps.day,
    steps.count,
    timeAt(0),
    timeAt(count - 1),
    timeAt(steps.step),
  ]).toEqual([day, count, first, last, last]);
});
