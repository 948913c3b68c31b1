// The sum being typed, which is the calculator's draft. Its `origin` has the ids
// of two History entries: the one it was last saved as, and the one it came from.
import { shallow } from "zustand/shallow";
import { drafts, editDraft, getDraft } from "../../../state/drafts";
import { useStored } from "../../../state/storage";
import { HOUR } from "../../../time/wallTime";
import { fromStored, isExpression, isOperator, toStored } from "../sum/cells";
import { moveCaret, sumOf } from "../sum/editing";
import { evaluate } from "../sum/evaluate";

const stageOf = ({ failed, answered }) =>
  failed ? "failed" : answered ? "answered" : "typing";

const fromDraft = (draft) => {
  const { expression, caret, stage, inserting, savedId, sourceId } = draft;
  const typed = sumOf(isExpression(expression) ? fromStored(draft) : []);
  const sum = caret >= 0 ? moveCaret(typed, Math.trunc(caret)) : typed;
  return {
    ...sum,
    answered: stage === "answered" && Boolean(evaluate(sum).value),
    failed: stage === "failed",
    isInserting: Boolean(inserting) && isOperator(sum.cells[sum.caret]),
    origin: { savedId, sourceId },
  };
};

// The draft is parsed only when something else has changed it, such as a restart.
let known = { draft: {}, sum: sumOf([]) };

/** The sum, with `failed` set if "=" was just refused. */
export const getSum = () => {
  const draft = getDraft("calculator");
  if (draft !== known.draft) {
    const sum = shallow(draft, known.draft) ? known.sum : fromDraft(draft);
    known = { draft, sum };
  }
  return known.sum;
};

/** The sum as the next key finds it: it `hasRested` if it was last touched an hour ago, or nobody knows when. */
export const getSumNow = () => {
  const touchedAt = Number(getDraft("calculator").touchedAt ?? 0);
  return { ...getSum(), hasRested: Date.now() - touchedAt >= HOUR };
};

export const setSum = (sum) => {
  const draft = {
    ...toStored(sum.cells),
    caret: String(sum.caret),
    stage: stageOf(sum),
    inserting: sum.isInserting ? "yes" : "",
    savedId: sum.origin?.savedId ?? "",
    sourceId: sum.origin?.sourceId ?? "",
    touchedAt: String(Date.now()),
  };
  known = { draft, sum };
  editDraft("calculator", draft);
};

/** The sum, or what `select` takes from it. */
export const useSum = (select) =>
  useStored(drafts, select ? () => select(getSum()) : getSum);
