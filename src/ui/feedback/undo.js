// What can be undone, as one toast: it offers the latest change, then the one
// before. When the toast runs out, so do all the offers.
import { onDataCleared } from "../../state/storage";
import { hideToast, showToast } from "./toast";

let offers = [];
let toastId;

const setOffers = (next) => {
  offers = next;
  const latest = offers.at(-1);
  const earlier = offers.length - 1;
  if (!latest) return hideToast(toastId);
  toastId = showToast(latest.message, {
    slot: "undo",
    detail: earlier > 0 ? `${earlier} more can be undone` : undefined,
    action: {
      label: "Undo",
      onPress: () => {
        withdraw(latest);
        latest.undo();
      },
    },
    onExpire: endUndos,
  });
};

const withdraw = (offer) => {
  if (offers.includes(offer))
    setOffers(offers.filter((other) => other !== offer));
};

export const endUndos = () => setOffers([]);

/** Offers to `undo` a change, and returns a function that withdraws the offer. */
export const offerUndo = (message, undo) => {
  const offer = { message, undo };
  setOffers([...offers, offer]);
  return () => withdraw(offer);
};

onDataCleared(endUndos);
