import { KINDS, formatNumber } from "../../../numbers/formatNumber";
import { fromStored } from "../sum/cells";
import { formatCells } from "../sum/formatCells";
import { resultOf } from "./history";

export const formatEntry = (entry, format) => ({
  expression: formatCells(fromStored(entry), format).join(""),
  result: formatNumber(resultOf(entry), KINDS.sum, format),
});
