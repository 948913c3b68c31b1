import { unstable_createElement as createElement } from "react-native-web";
import { useStyle } from "./Field.style";

/** The date picker library draws nothing in a browser, which has its own. */
export const DateInput = ({
  label,
  field: { name, text, error, onChange },
  compact,
}) => {
  const style = useStyle();
  return createElement("input", {
    type: "date",
    testID: `field-${name}`,
    "aria-label": label,
    "aria-invalid": Boolean(error),
    max: "9999-12-31",
    value: text,
    onChange: ({ target }) => onChange(target.value),
    style: [
      style.box,
      style.entry,
      style.dateInput,
      compact && [style.compact, style.compactDateInput, style.longEntry],
      error && style.invalid,
    ],
  });
};
