// Joins stored text to the fields that show it.
import { decimalMark } from "../../numbers/decimalMark";
import { KINDS, placesFor } from "../../numbers/formatNumber";
import { readField } from "../../numbers/readField";
import { editDraft, useDraft } from "../../state/drafts";
import { settings } from "../../state/settings";
import { isDay } from "../../time/days";

/** `{ value: label }` as options, in the order written. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** The option that a choice field holds. */
export const chosenOption = ({ options, value }) =>
  options.find((option) => option.value === value);

/**
 * Makes fields over a record of text, which `edit(patch)` changes. Each field's
 * `value` is undefined while its text is blank or wrong.
 */
export const formOver = (record, edit) => {
  const text = (name, initial = "") => ({
    name,
    text: record[name] ?? initial,
    onChange: (next) => edit({ [name]: next }),
  });

  return {
    edit,
    text,
    number: (name, { initial, ...limits } = {}) => {
      const field = text(name, initial);
      return {
        ...field,
        whole: limits.whole,
        ...readField(field.text, decimalMark(), limits),
      };
    },
    choice: (name, options, initial = options[0].value) => {
      const field = text(name);
      const isKnown = options.some(({ value }) => value === field.text);
      return { ...field, options, value: isKnown ? field.text : initial };
    },
    date: (name, initial) => {
      const field = text(name, initial);
      if (isDay(field.text)) return { ...field, value: field.text };
      return {
        ...field,
        error: field.text ? "Enter a whole date." : undefined,
      };
    },
  };
};

/** The form over a tool's draft. */
export const useForm = (toolId) =>
  formOver(useDraft(toolId), (patch) => editDraft(toolId, patch));

/** The form over an entity that has a storage key of its own. */
export const useStoredForm = (stored) =>
  formOver(stored.useValue(), (patch) =>
    stored.update((record) => ({ ...record, ...patch })),
  );

/** A formula's results for the fields' values, or no results while any is missing. */
export const resultsOf = (formula, fields, constants) => {
  const values = Object.entries(fields).map(([name, field]) => [
    name,
    field.value,
  ]);
  const isComplete = values.every(([, value]) => value !== undefined);
  return isComplete
    ? formula({ ...Object.fromEntries(values), ...constants })
    : {};
};

/** The places that money is shown to, for figures that must add up as shown. */
export const useMoneyPlaces = () =>
  settings.useValue(({ decimals }) => placesFor(KINDS.money, decimals));
