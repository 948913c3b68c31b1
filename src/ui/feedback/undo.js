// What can be undone, as one toast: it offers the latest change, then the one
// before. When the toast runs out, so do all the offers.
import { insertedAt } from "../../state/records";
import { onDataCleared } from "../../state/storage";
import { hideToast, showToast } from "./toast";

const TIME_TO_MAKE_ROOM = 60_000;

// In the order in which Undo takes them.
let offers = [];
let toastId;
let refusalId;

const setOffers = (next) => {
  offers = next;
  const [first, ...others] = offers;
  if (!first) return hideToast(toastId);
  toastId = showToast(first.message, {
    slot: "undo",
    detail:
      others.length > 0 ? `${others.length} more can be undone` : undefined,
    action: { label: "Undo", onPress: undoFirst, repeats: others.length > 0 },
    duration: first.isRefused ? TIME_TO_MAKE_ROOM : undefined,
    onExpire: () => endUndos(),
  });
};

const withdraw = (isEnded) => {
  if (offers.some(isEnded)) setOffers(offers.filter((one) => !isEnded(one)));
};

// A refused offer stays first, ahead of the delete that makes room for it.
// Refused again, it lets the others have their turn.
const undoFirst = () => {
  const [first] = offers;
  if (!first) return;
  hideToast(refusalId);
  const refusal = first.undo();
  const others = offers.filter((offer) => offer !== first);
  if (typeof refusal !== "string") return setOffers(others);
  const wasRefused = first.isRefused;
  first.isRefused = true;
  setOffers(wasRefused ? [...others, first] : [first, ...others]);
  refusalId = showToast(refusal);
};

/** Ends every offer, or those of one `kind`. */
export const endUndos = (kind) =>
  withdraw((offer) => !kind || offer.kind === kind);

/**
 * Offers to `undo` a change, and returns a function that withdraws the offer.
 * The message names what comes back. An `undo` that cannot act returns why, and
 * stays on offer. One that `isLast` waits until all the others have been taken.
 */
export const offerUndo = (message, undo, { kind, isLast } = {}) => {
  const offer = { message, undo, kind };
  const place = isLast ? offers.length : offers[0]?.isRefused ? 1 : 0;
  setOffers(insertedAt(offers, place, offer));
  return () => withdraw((other) => other === offer);
};

onDataCleared(endUndos);
