import { recordOf, text } from "../../state/shapes";
import { createStored } from "../../state/storage";

const BLANK = { lastStart: "", cycleLength: "28" };

export const cycleInput = createStored({
  name: "cycle-input",
  initial: BLANK,
  shape: recordOf({ lastStart: text, cycleLength: text }, BLANK),
});
