// What the user does to the sum, and what they are told about it.
import { AccessibilityInfo } from "react-native";
import { forCopying, formatNumber, KINDS } from "../../../numbers/formatNumber";
import { deviceMarks } from "../../../numbers/marks";
import { getNumberFormat } from "../../../state/settings";
import { copy } from "../../../ui/feedback/copy";
import { showToast } from "../../../ui/feedback/toast";
import { endUndos } from "../../../ui/feedback/undo";
import { entryById, namedSource } from "../entries/entryList";
import { history, resultOf } from "../entries/history";
import {
  fromStored,
  lengthOf,
  MAX_LENGTH,
  numberEndFrom,
  numberStart,
} from "../sum/cells";
import {
  cellsOf,
  insertCells,
  insertResult,
  moveCaret,
  pressKey,
  resultCells,
  sumOf,
  TOO_LONG,
} from "../sum/editing";
import { workOut } from "../sum/evaluate";
import { formatCells, formatForCopy } from "../sum/formatCells";
import { getSum, getSumNow, setSum } from "./currentSum";
import { rewriteEntry, saveEntry } from "./entryActions";
import { CLEARED, offerCleared, offerErased, offerReplaced } from "./lostSums";

const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

/** Makes an editor's outcome the sum, and says whether it could. */
const apply = ({ sum, refusal, error, isFresh }) => {
  if (refusal) {
    showToast(refusal);
    return false;
  }
  const before = getSum();
  setSum({ ...sum, failed: Boolean(error) });
  if (isFresh && !before.answered) offerReplaced(before);
  return true;
};

/** Whether cells say no more than an entry does: they are its sum, or its bare result. */
const repeats = (cells, entry) =>
  [entry.expression, resultCells(resultOf(entry))?.join("")].includes(
    cells.join(""),
  );

/** The origin of an answered sum, once it is in History. */
const save = ({ cells, origin }, value) => {
  const entries = history.get();
  const saved = entryById(entries, origin?.savedId);
  if (saved && repeats(cells, saved)) return origin;
  return {
    sourceId: namedSource(entries, origin)?.id,
    savedId: saveEntry(cells, value),
  };
};

const answer = ({ sum, value }, origin) => {
  setSum({ ...sum, origin, failed: false });
  announce(`equals ${formatNumber(value, KINDS.sum, getNumberFormat())}`);
};

export const press = (key) => {
  const before = getSum();
  const outcome = pressKey(getSumNow(), key);
  const { sum, value, error } = outcome;
  if (value) {
    endUndos(CLEARED);
    answer(outcome, save(sum, value));
    return;
  }
  apply(outcome);
  if (error) announce(error);
  if (key === "C") offerCleared(before);
  if (key === "⌫" || key === "⌦") offerErased(before, sum);
};

/** Takes the other reading of the sum. After "=", it replaces the entry just saved. */
export const rewriteSum = (cells) => {
  const { answered, origin } = getSum();
  const sum = { ...sumOf(cells), origin };
  if (lengthOf(cells) > MAX_LENGTH) return showToast(TOO_LONG);
  if (!answered) return setSum(sum);
  const outcome = pressKey(sum, "=");
  rewriteEntry(origin?.savedId, outcome.sum.cells, outcome.value);
  return answer(outcome, save(outcome.sum, outcome.value));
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

export const loadEntry = (entry) => {
  const before = getSum();
  setSum({ ...sumOf(fromStored(entry)), origin: { sourceId: entry.id } });
  offerReplaced(before);
};

export const insertResultOf = (entry) =>
  apply(insertResult(getSumNow(), resultOf(entry)));

/** Puts cells in at the caret, as `insertCells` does, and says whether it could. */
export const insert = (cells, options) =>
  apply(insertCells(getSumNow(), cells, options));

export const copyResult = (value, kind = KINDS.sum) =>
  copy(formatNumber(value, kind, forCopying(getNumberFormat())));

export const copyCurrentResult = () => {
  const { value } = workOut(cellsOf(getSum()));
  if (value) copyResult(value);
};

export const copySum = (cells) => copy(formatForCopy(cells, deviceMarks()));
