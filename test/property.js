import * as fc from "fast-check";

export const SEED = 20270106;

/** Checks a property on the same random cases in every run. */
export const holds = (arbitraries, check, numRuns = 500) =>
  fc.assert(fc.property(...arbitraries, check), { seed: SEED, numRuns });
