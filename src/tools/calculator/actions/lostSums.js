// Undo for a sum that is cleared, erased or replaced before it was saved.
import { getNumberFormat } from "../../../state/settings";
import { offerUndo } from "../../../ui/feedback/undo";
import { history } from "../entries/history";
import { cellsOf } from "../sum/editing";
import { formatBriefly } from "../sum/formatCells";
import { getSum, setSum } from "./currentSum";

// A shorter sum is typed again sooner than a toast is read.
const WORTH_AN_UNDO = 8;

const isUnsaved = (sum) => {
  const text = cellsOf(sum).join("");
  return (
    text !== "" && !history.get().some(({ expression }) => expression === text)
  );
};

// The cells that an Undo or an erasure left. Offering them back would go round in a circle.
let leftOver;

const offerBack = (verb, lost, options) => {
  if (!isUnsaved(lost)) return undefined;
  const undo = () => {
    const typedSince = getSum();
    const isNew = typedSince.cells !== leftOver;
    leftOver = lost.cells;
    setSum(lost);
    if (isNew) offerBack("Replaced", typedSince, { isLast: true });
  };
  const sum = formatBriefly(cellsOf(lost), getNumberFormat());
  return offerUndo(`${verb} ${sum}`, undo, options);
};

export const offerReplaced = (lost) => void offerBack("Replaced", lost);

/** The kind of offer that the next answer ends. */
export const CLEARED = "cleared";

export const offerCleared = (lost) => {
  if (lost.cells.length >= WORTH_AN_UNDO)
    offerBack("Cleared", lost, { kind: CLEARED });
};

let erasure = {};

/** Erasures in a row are undone as one, whether the key was held or tapped. */
export const offerErased = (before, after) => {
  if (after.cells === before.cells) return;
  if (erasure.cells !== before.cells) erasure = { lost: before };
  erasure.cells = after.cells;
  if (erasure.lost.cells.length - after.cells.length < WORTH_AN_UNDO) return;
  leftOver = after.cells;
  // A new offer each time, so that a long hold does not outlast it.
  erasure.withdraw?.();
  erasure.withdraw = offerBack("Erased", erasure.lost, { kind: CLEARED });
};
