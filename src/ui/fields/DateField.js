import { DateInput } from "./DateInput";
import { Field } from "./Field";

/**
 * A calendar day, as yyyy-MM-dd or blank, for a `field`: `{ name, text, error,
 * onChange }`. A `compact` one is smaller, and its label is only spoken.
 */
export const DateField = ({ label, field, compact }) => (
  <Field label={compact ? undefined : label} error={field.error}>
    <DateInput label={label} field={field} compact={compact} />
  </Field>
);
