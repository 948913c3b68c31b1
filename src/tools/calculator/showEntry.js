import { KINDS, showNumber } from "../../numbers/showNumber";
import { fromStored } from "./cells";
import { resultOf } from "./history";
import { showCells } from "./showCells";

export const showEntry = (entry, format) => ({
  expression: showCells(fromStored(entry), format).join(""),
  result: showNumber(resultOf(entry), KINDS.sum, format),
});
