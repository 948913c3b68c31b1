import { Fraction } from "fraction.js";
import {
  isOperator,
  isSign,
  lengthOf,
  MAX_LENGTH,
  numberStart,
  openBracketAt,
  runStart,
} from "./cells";
import { resultCells } from "./editing";
import { evaluate, workOut } from "./evaluate";

/** Whether cells add or subtract outside their brackets. */
const hasTerms = (cells) => {
  let depth = 0;
  return cells.some((cell, index) => {
    if (cell === "(") depth++;
    else if (cell === ")") depth--;
    return (
      depth === 0 && (cell === "+" || cell === "−") && !isSign(cells, index)
    );
  });
};

/**
 * The other reading of a sum that ends in +n% or −n%, as a share of what comes
 * before it: `{ cells, value, percent }`, where 1200+19% has the cells 1200×119%
 * and a percent of 19. Inside an open bracket it is a share of that bracket.
 */
export const percentOffer = (cells) => {
  const end = cells.length - 1;
  if (cells[end] !== "%") return undefined;
  const number = numberStart(cells, end);
  const operator = runStart(cells, number, isOperator);
  const signs = cells.slice(operator, number).join("");
  if (number === end || !/^[+−]−?$/.test(signs)) return undefined;

  const percent = evaluate({
    cells: cells.slice(operator + (signs[0] === "+" ? 1 : 0), end),
  }).value;
  const factor = percent && resultCells(new Fraction(100).add(percent));
  const start = openBracketAt(cells, operator) + 1;
  if (!factor || start === operator) return undefined;

  const base = cells.slice(start, operator);
  const rewritten = cells
    .slice(0, start)
    .concat(hasTerms(base) ? ["(", ...base, ")"] : base, "×", factor, "%");
  const { value } = workOut(rewritten);
  return value && lengthOf(rewritten) <= MAX_LENGTH
    ? { cells: rewritten, value, percent }
    : undefined;
};
