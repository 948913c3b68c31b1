// Works out which zones a phone may have wrong, from old releases of the zone data.
import { require } from "../files.mjs";
import { namesByZone, zones } from "./zones.mjs";

const moment = require("moment-timezone");

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
// The dates that can be compared, with a year's margin.
const [FIRST, LAST] = [Date.UTC(1972, 0), Date.UTC(2101, 0)];
// Older releases list no change after 2037.
const [CHECKED_FROM, CHECKED_UNTIL] = [Date.UTC(2016, 0), Date.UTC(2037, 0)];

/** A release's rules for a zone, under the first of its names that it knows. */
const rulesOf = (release) => {
  const data = require(`${release}/data/packed/latest.json`);
  const packed = new Map(data.zones.map((line) => [line.split("|")[0], line]));
  for (const link of data.links) {
    const [target, name] = link.split("|");
    packed.set(name, packed.get(target));
  }
  return (zone) => {
    const line = namesByZone[zone]
      .map((name) => packed.get(name))
      .find(Boolean);
    return line && new moment.tz.Zone(line);
  };
};

const currentRules = rulesOf("moment-timezone");
const oldReleases = Object.keys(require("./package.json").devDependencies)
  .filter((name) => name.startsWith("tzdata-"))
  .map(rulesOf);

const offsetAt = (rules, instant) => 0 - rules.utcOffset(instant);

/** `{ start, probe }`: when two rules first differ, and an instant well inside that stretch. */
const firstDifference = (old, current) => {
  const edges = [...new Set([CHECKED_FROM, ...old.untils, ...current.untils])]
    .filter((at) => at >= CHECKED_FROM)
    .sort((a, b) => a - b);
  const index = edges.findIndex(
    (at) => at < CHECKED_UNTIL && offsetAt(old, at) !== offsetAt(current, at),
  );
  if (index < 0) return undefined;
  const [start, end] = edges.slice(index);
  return { old, start, probe: start + Math.min(DAY, (end - start) / 2) };
};

/** From an instant on, in turn an offset and how many minutes it lasts. */
const stepsOf = (rules, from) => {
  const steps = [offsetAt(rules, from)];
  let previous = from;
  for (const at of rules.untils) {
    if (at <= from || at >= LAST || offsetAt(rules, at) === steps.at(-1))
      continue;
    steps.push((at - previous) / MINUTE, offsetAt(rules, at));
    previous = at;
  }
  return steps;
};

const textOf = (instant) => `${new Date(instant).toISOString().slice(0, 16)}Z`;

const correctionOf = (zone) => {
  const current = currentRules(zone);
  const olds = oldReleases.map((release) => release(zone));
  const differences = olds
    .flatMap((old) => (old && firstDifference(old, current)) ?? [])
    .sort((a, b) => b.start - a.start);
  const isNew = olds.includes(undefined);
  if (!isNew && differences.length === 0) return [];

  // Each probe is as early as it can be, since later rules seldom rewrite the past.
  const probes = [];
  for (const { old, probe } of differences) {
    if (probes.every((at) => offsetAt(old, at) === offsetAt(current, at)))
      probes.push(probe);
  }
  const from = isNew ? FIRST : differences.at(-1).start;
  const steps = stepsOf(current, from);
  return [[zone, { probes: probes.map(textOf), from: textOf(from), steps }]];
};

export const newerRules = {
  release: moment.tz.dataVersion,
  zones: Object.fromEntries(zones.flatMap(correctionOf)),
};
