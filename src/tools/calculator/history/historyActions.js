// What the user does to History, and what they are told about it.
import { router } from "expo-router";
import { newId, patched, without } from "../../../state/records";
import { showToast } from "../../../ui/feedback/toast";
import { endUndos, offerUndo } from "../../../ui/feedback/undo";
import { toStored } from "../sum/cells";
import { dropBookmark } from "./bookmark";
import { canRestore, nextToGo, withNewest, withRestored } from "./entryList";
import { history } from "./history";

const ALL_NAMED = "History is full of named entries";

/** Offers to put an entry back where it stands now. */
const offerToRestore = (message, entry) => {
  const ids = history.get().map(({ id }) => id);
  const older = ids.slice(ids.indexOf(entry.id) + 1);
  offerUndo(message, () =>
    canRestore(history.get())
      ? history.update((entries) => withRestored(entries, entry, older))
      : showToast(`Couldn't undo: ${ALL_NAMED}.`),
  );
};

export const saveEntry = (cells, value) => {
  const entry = {
    id: newId(),
    ...toStored(cells),
    result: value.toFraction(),
    createdAt: new Date().toISOString(),
    name: "",
  };
  const dropped = nextToGo(history.get());
  if (dropped?.name)
    offerToRestore(`${ALL_NAMED}, so “${dropped.name}” went.`, dropped);
  history.update((entries) => withNewest(entries, entry));
};

export const deleteEntry = (entry) => {
  offerToRestore("Deleted", entry);
  history.update((entries) => without(entries, entry.id));
};

/** A blank name takes the name away. */
export const nameEntry = ({ id }, typed) => {
  const name = typed.trim().replace(/\s+/g, " ");
  history.update((entries) => patched(entries, id, { name }));
};

export const clearHistory = () => {
  endUndos();
  dropBookmark();
  history.update(() => []);
};

/** Back to the calculator under History, or in place of History if there is none. */
export const toCalculator = () => router.dismissTo("/calculator");
