import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { fromStored } from "../sum/cells";
import { formatCells } from "../sum/formatCells";
import { resultOf } from "./history";

const formatted = new WeakMap();

/** An entry's `expression` and `result` as text, worked out once for each format. */
export const formatEntry = (entry, format) => {
  if (formatted.get(entry)?.format !== format) {
    formatted.set(entry, {
      format,
      expression: formatCells(fromStored(entry), format).join(""),
      result: formatNumber(resultOf(entry), KINDS.sum, format),
    });
  }
  return formatted.get(entry);
};
