import { memo } from "react";
import { shallow } from "zustand/shallow";

// A number's fraction is new in each render, and its control does not show it.
const shownOf = (field) => (field.options ? field : { ...field, value: null });

const areAlike = ({ field, ...props }, { field: next, ...nextProps }) =>
  shallow(props, nextProps) && shallow(shownOf(field), shownOf(next));

/** A control that renders only when its own `field` changes, and not at each key in another. */
export const memoField = (Control) => memo(Control, areAlike);
