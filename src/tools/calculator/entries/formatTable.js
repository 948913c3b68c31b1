// History as a spreadsheet takes it from the clipboard.
import { forCopying, formatNumber, KINDS } from "../../../numbers/formatNumber";
import { dayOf, timeOf } from "../../../time/wallTime";
import { fromStored } from "../sum/cells";
import { formatForCopy } from "../sum/formatCells";
import { resultOf, savedAt } from "./history";
import { asNameCell, asSumCell } from "./textCells";

const HEADINGS = ["Date", "Time", "Name", "Sum", "Result"];

/** Tab-separated rows, oldest first. Every region's spreadsheet reads yyyy-MM-dd as a date. */
export const formatTable = (entries, format, timeline) => {
  const plain = forCopying(format);
  const rows = entries.map((entry) => {
    const wall = savedAt(entry, timeline);
    return [
      dayOf(wall),
      timeOf(wall),
      asNameCell(entry.name),
      asSumCell(formatForCopy(fromStored(entry), format)),
      formatNumber(resultOf(entry), KINDS.sum, plain),
    ];
  });
  return [HEADINGS, ...rows.reverse()].map((row) => row.join("\t")).join("\n");
};
