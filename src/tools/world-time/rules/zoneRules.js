import { remembered } from "../../../memo/remembered";
import { engineOffsets } from "../../../time/engineOffsets";
import { createTimeline } from "../../../time/timeline";
import { RULE_CHANGES } from "./ruleChanges";
import { allNames, currentName } from "./zoneNames";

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

const withRuleChange = (engine, { from, until, was, offset, follows }) => {
  const start = Date.parse(from);
  if (engine(start) !== was) return engine;
  const end = until ? Date.parse(until) : Infinity;
  const newRule = follows ? offsetsByAnyName(follows) : () => offset;
  return (instant) =>
    (instant >= start && instant < end ? newRule : engine)(instant);
};

/** A new timeline for a zone, or undefined if this engine knows it under no name. */
export const loadTimeline = (name) => {
  const zone = currentName(name);
  const engine = offsetsByAnyName(zone);
  const change = RULE_CHANGES.get(zone);
  return (
    engine && createTimeline(change ? withRuleChange(engine, change) : engine)
  );
};

export const timelineOf = remembered(loadTimeline);
