import { Fraction } from "fraction.js";
import { newId, without } from "../../../state/records";
import { listOf, recordOf, text, timestamp, when } from "../../../state/shapes";
import { createStored } from "../../../state/storage";
import { isExpression, toStored } from "../sum/cells";

const MAX_ENTRIES = 200;

const exactResult = when(
  (data) => typeof data === "string" && /^-?\d+(\/[1-9]\d*)?$/.test(data),
);

/** Saved calculations, newest first. */
export const history = createStored({
  name: "history",
  initial: [],
  shape: listOf(
    recordOf(
      {
        id: text,
        expression: when(isExpression),
        carried: text,
        result: exactResult,
        createdAt: timestamp,
      },
      { carried: "" },
    ),
  ),
});

export const resultOf = (entry) => new Fraction(entry.result);

export const saveEntry = (cells, value) => {
  const entry = {
    id: newId(),
    ...toStored(cells),
    result: value.toFraction(),
    createdAt: new Date().toISOString(),
  };
  history.update((entries) => [entry, ...entries].slice(0, MAX_ENTRIES));
};

/** Deletes an entry, and returns a function that puts it back. */
export const deleteEntry = (entry) => {
  const all = history.get();
  const older = new Set(
    all
      .slice(all.findIndex(({ id }) => id === entry.id) + 1)
      .map(({ id }) => id),
  );
  history.update((entries) => without(entries, entry.id));
  return () =>
    history.update((entries) =>
      [
        ...without(entries, entry.id).filter(({ id }) => !older.has(id)),
        entry,
        ...entries.filter(({ id }) => older.has(id)),
      ].slice(0, MAX_ENTRIES),
    );
};

export const clearHistory = () => history.update(() => []);
