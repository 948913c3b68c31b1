import { KINDS, formatNumber } from "../../numbers/formatNumber";
import { textWidth } from "../../ui/textWidth";

const COLUMNS = {
  payment: "Payment",
  principal: "Principal",
  interest: "Interest",
  balance: "Balance",
};
const [MONTH_EMS, HEADING_EMS, GAP_EMS] = [3.2, 4.4, 0.5];
const [SMALLEST_FONT, LARGEST_FONT] = [11, 15];
const ROW_HEIGHT = 36;

export const HEADINGS = ["Month", ...Object.values(COLUMNS)];

export const formatRow = (loan, month, format) => {
  const row = loan.rowFor(month);
  return Object.keys(COLUMNS).map((column) =>
    formatNumber(row[column], KINDS.money, format),
  );
};

/** Sizes at which no figure is cut. The type shrinks to fit the `width`; past that, the table scrolls. */
export const tableLayout = ({ loan, format, width, fontScale }) => {
  const decimals = `.${"0".repeat(format.decimals ?? 2)}`;
  // Between a figure in scientific form and 0 lie the longest plain ones.
  const widest = (shown) =>
    textWidth(
      (shown.includes("e") ? "0".repeat(25) : shown.split(".")[0]) + decimals,
    );

  // Every column is largest in the first month or the last.
  const [first, last] = [1, loan.months].map((month) =>
    formatRow(loan, month, format).map(widest),
  );
  const ems = [
    MONTH_EMS,
    ...first.map(
      (size, index) => Math.max(size, last[index], HEADING_EMS) + GAP_EMS,
    ),
  ];
  const fitting = Math.floor(width / ems.reduce((sum, size) => sum + size));
  const fontSize = Math.min(Math.max(fitting, SMALLEST_FONT), LARGEST_FONT);

  return {
    fontSize,
    widths: ems.map((size) => size * fontSize * fontScale),
    height: Math.round(ROW_HEIGHT * fontScale),
  };
};
