// The sum being typed, which is the calculator's draft, and all that changes it.
import { useMemo } from "react";
import { AccessibilityInfo } from "react-native";
import { decimalMark } from "../../../numbers/decimalMark";
import { KINDS, formatNumber } from "../../../numbers/formatNumber";
import { editDraft, getDraft, useDraft } from "../../../state/drafts";
import { settings } from "../../../state/settings";
import { showToast } from "../../../ui/feedback/toast";
import { offerUndo } from "../../../ui/feedback/undo";
import { history, resultOf, saveEntry } from "../history/history";
import { fromStored, isExpression, toStored } from "./cells";
import {
  insertCells,
  insertResult,
  moveCaret,
  pressKey,
  sumOf,
} from "./editing";
import { evaluate } from "./evaluate";
import { readPaste } from "./readPaste";

/** At the bottom, a toast would lie over the keys. */
export const ABOVE_KEYS = { placement: "top" };

const fromDraft = ({ expression, carried, caret, stage }) => {
  const typed = sumOf(
    isExpression(expression) ? fromStored({ expression, carried }) : [],
  );
  const sum = caret >= 0 ? moveCaret(typed, Math.trunc(caret)) : typed;
  return {
    ...sum,
    answered: stage === "answered" && Boolean(evaluate(sum).value),
    failed: stage === "failed",
  };
};

export const getSum = () => fromDraft(getDraft("calculator"));

const setSum = ({ cells, caret, answered }, failed) =>
  editDraft("calculator", {
    ...toStored(cells),
    caret: String(caret),
    stage: failed ? "failed" : answered ? "answered" : "typing",
  });

/** The sum, with `failed` set if "=" was just refused. */
export const useSum = () => {
  const draft = useDraft("calculator");
  return useMemo(() => fromDraft(draft), [draft]);
};

export const refuse = (message) => showToast(message, ABOVE_KEYS);

const apply = ({ sum, refusal, error }) =>
  refusal ? refuse(refusal) : setSum(sum, Boolean(error));

export const press = (key) => {
  const outcome = pressKey(getSum(), key);
  const { sum, value, error } = outcome;
  if (value) saveEntry(sum.cells, value);
  apply(outcome);
  if (value || error) {
    const { decimals } = settings.get();
    AccessibilityInfo.announceForAccessibility(
      error ?? `equals ${formatNumber(value, KINDS.sum, { decimals })}`,
    );
  }
};

export const placeCaret = (caret) => setSum(moveCaret(getSum(), caret));

export const exactText = () => getSum().cells.join("");

export const paste = (text) => {
  const { cells, refusal } = readPaste(text, decimalMark());
  apply(cells ? insertCells(getSum(), cells) : { refusal });
};

export const insertResultOf = (entry) =>
  apply(insertResult(getSum(), resultOf(entry)));

export const loadEntry = (entry) => {
  const replaced = getSum();
  const text = replaced.cells.join("");
  setSum(sumOf(fromStored(entry)));
  if (
    text !== "" &&
    !history.get().some(({ expression }) => expression === text)
  ) {
    offerUndo("Replaced your sum", () => setSum(replaced), ABOVE_KEYS);
  }
};
