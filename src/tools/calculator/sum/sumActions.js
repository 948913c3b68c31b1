// What the user does to the sum, and what they are told about it.
import { AccessibilityInfo } from "react-native";
import { forCopying, formatNumber, KINDS } from "../../../numbers/formatNumber";
import { deviceMarks } from "../../../numbers/marks";
import { getNumberFormat } from "../../../state/settings";
import { copy } from "../../../ui/feedback/copy";
import { showToast } from "../../../ui/feedback/toast";
import { offerUndo } from "../../../ui/feedback/undo";
import { history, resultOf } from "../history/history";
import { saveEntry } from "../history/historyActions";
import { fromStored, numberEndFrom, numberStart } from "./cells";
import { getSum, setSum } from "./currentSum";
import {
  insertCells,
  insertResult,
  moveCaret,
  pressKey,
  sumOf,
} from "./editing";
import { formatCells, formatForCopy } from "./formatCells";

// A shorter sum is typed again sooner than a toast is read.
const WORTH_AN_UNDO = 8;

const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

const apply = ({ sum, refusal, error }) =>
  refusal ? showToast(refusal) : setSum({ ...sum, failed: Boolean(error) });

const isUnsaved = ({ cells, isSaved }) => {
  if (isSaved || cells.length === 0) return false;
  const text = cells.join("");
  return !history.get().some(({ expression }) => expression === text);
};

/** Undo is itself a replacement, so what was typed in between can be had back too. */
const replaceSum = (sum, message = "Replaced your sum") => {
  const replaced = getSum();
  setSum(sum);
  if (isUnsaved(replaced)) offerUndo(message, () => replaceSum(replaced));
};

export const press = (key) => {
  const before = getSum();
  const outcome = pressKey(before, key);
  if (key === "C" && before.cells.length >= WORTH_AN_UNDO)
    return replaceSum(outcome.sum, "Cleared your sum");

  const { sum, value, error } = outcome;
  if (value && !before.isSaved) saveEntry(sum.cells, value);
  apply(outcome);
  if (error) announce(error);
  if (value)
    announce(`equals ${formatNumber(value, KINDS.sum, getNumberFormat())}`);
};

export const placeCaret = (caret) => setSum(moveCaret(getSum(), caret));

/** Moves the caret to the end of the previous (-1) or next (1) number, and says which that is. */
export const stepCaret = (step) => {
  const { cells, caret } = getSum();
  const end = numberEndFrom(cells, caret, step);
  if (end === undefined) return announce("No more numbers");
  placeCaret(end);
  const shown = formatCells(
    cells,
    getNumberFormat(),
    numberStart(cells, end),
    end,
  );
  return announce(`After ${shown.join("")}`);
};

export const rewriteSum = (cells) => setSum(sumOf(cells));

export const loadEntry = (entry) => replaceSum(sumOf(fromStored(entry)));

export const insertResultOf = (entry) =>
  apply(insertResult(getSum(), resultOf(entry)));

export const copyResult = (value) =>
  copy(formatNumber(value, KINDS.sum, forCopying(getNumberFormat())));

export const copySum = (cells) => copy(formatForCopy(cells, deviceMarks()));

/** Puts cells in at the caret, and says whether it could. With `isOneAmount`, the sum around them cannot split them. */
export const insert = (cells, options) => {
  const outcome = insertCells(getSum(), cells, options);
  apply(outcome);
  return !outcome.refusal;
};
