import { editDraft, useDraft } from "../../state/drafts";
import { useDefaultCurrency } from "./currencies";

/** The currencies being converted. Until one is chosen, `from` is the default currency. */
export const usePair = () => {
  const draft = useDraft("currency");
  const defaultCurrency = useDefaultCurrency();
  const from = draft.from || defaultCurrency;
  const usual = from === "USD" ? "EUR" : "USD";
  const followsDefault = !draft.from && draft.to === from;
  return { from, to: (!followsDefault && draft.to) || usual };
};

export const setPair = (pair) => editDraft("currency", pair);

/** The pair with a currency on one side. Choosing the other side's currency swaps the two. */
export const withCurrency = ({ from, to }, side, code) =>
  side === "from"
    ? { from: code, to: code === to ? from : to }
    : { from: code === from ? to : from, to: code };

export const followDefaultCurrency = () => setPair({ from: "" });
