// The sum being typed, which is the calculator's draft.
import { drafts, editDraft, getDraft } from "../../../state/drafts";
import { useStored } from "../../../state/storage";
import { fromStored, isExpression, toStored } from "./cells";
import { moveCaret, sumOf } from "./editing";
import { evaluate } from "./evaluate";

const stageOf = ({ failed, answered, isSaved }) =>
  failed ? "failed" : answered ? "answered" : isSaved ? "saved" : "typing";

const fromDraft = ({ expression, carried, caret, stage }) => {
  const typed = sumOf(
    isExpression(expression) ? fromStored({ expression, carried }) : [],
  );
  const sum = caret >= 0 ? moveCaret(typed, Math.trunc(caret)) : typed;
  const answered = stage === "answered" && Boolean(evaluate(sum).value);
  return {
    ...sum,
    answered,
    isSaved: answered || stage === "saved",
    failed: stage === "failed",
  };
};

// The draft is parsed only when something else has changed it, such as a restart.
let known = { draft: {}, sum: sumOf([]) };

const isKnown = ({ expression, carried, caret, stage }) =>
  expression === known.draft.expression &&
  carried === known.draft.carried &&
  caret === known.draft.caret &&
  stage === known.draft.stage;

/** The sum, with `failed` set if "=" was just refused. */
export const getSum = () => {
  const draft = getDraft("calculator");
  if (!isKnown(draft)) known = { draft, sum: fromDraft(draft) };
  return known.sum;
};

export const setSum = (sum) => {
  const draft = {
    ...toStored(sum.cells),
    caret: String(sum.caret),
    stage: stageOf(sum),
  };
  known = { draft, sum };
  editDraft("calculator", draft);
};

/** The sum, or what `select` takes from it. */
export const useSum = (select) =>
  useStored(drafts, select ? () => select(getSum()) : getSum);
