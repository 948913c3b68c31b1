import { remembered } from "../../../memo/remembered";
import { engineOffsets } from "../../../time/engineOffsets";
import { createTimeline } from "../../../time/timeline";
import { MINUTE } from "../../../time/wallTime";
import newerRules from "../data/newerRules.json";
import { allNames, currentName } from "./zoneNames";

const NEWER_RULES = new Map(Object.entries(newerRules.zones));

/** Engines differ in which of a zone's names they take. */
const offsetsByAnyName = (zone) => {
  // These are fixed, with their signs reversed, and Hermes on iOS lacks them.
  const hours = zone.match(/^Etc\/GMT([+-]\d+)$/)?.[1];
  if (hours) return () => -60 * hours;
  for (const name of allNames(zone)) {
    const offsets = engineOffsets(name);
    if (offsets) return offsets;
  }
  return undefined;
};

/** From `start`, `steps` are in turn an offset and how many minutes it lasts. */
const offsetsByStep = (start, steps) => (instant) => {
  let minutes = (instant - start) / MINUTE;
  let index = 0;
  for (; minutes >= steps[index + 1]; index += 2) minutes -= steps[index + 1];
  return steps[index];
};

/**
 * Every older release of the rules is wrong at one of the `probes`. An engine
 * that is right at them all is left alone, so later rules win over ours.
 */
const corrected = (engine, { probes, from, steps }) => {
  const start = Date.parse(from);
  const bundled = offsetsByStep(start, steps);
  if (!engine) return bundled;
  return probes.map(Date.parse).every((at) => engine(at) === bundled(at))
    ? engine
    : (instant) => (instant < start ? engine : bundled)(instant);
};

/** A new timeline for a zone, or undefined if neither the engine nor the app knows it. */
export const loadTimeline = (name) => {
  const zone = currentName(name);
  const engine = offsetsByAnyName(zone);
  const rules = NEWER_RULES.get(zone);
  const offsets = rules ? corrected(engine, rules) : engine;
  return offsets && createTimeline(offsets);
};

export const timelineOf = remembered(loadTimeline);
