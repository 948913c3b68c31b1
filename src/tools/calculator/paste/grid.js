// Pasted text as rows of tidy cells, the way a spreadsheet copies them.
import { tidy } from "../../../numbers/reading/amount";

const LINE_BREAK = /\r\n|[\r\v\f\x85\u2028\u2029]/g;

// A spreadsheet puts quotes round a cell that holds a break.
const QUOTED = /(?<=^|[\t\n])"((?:[^"]|"")*)"(?=[\t\n]|$)/g;
const unquoted = (whole, inside) => inside.trim().replace(/[\t\n]/g, " | ");

// –.50 is fifty cents in these regions, and ▲500 a negative amount in those.
const NO_UNITS = /(?<![\d)%] ?)[–—](?=[.,]\d\d(?!\d))/g;
const NO_FRANCS = /(?<![\d)%] ?)[–—-](?=[.,]\d\d(?!\d))/g;
const TRIANGLE = /[▲△]/g;
const HABITS = {
  AT: [NO_UNITS, "0"],
  DE: [NO_UNITS, "0"],
  CH: [NO_FRANCS, "0"],
  LI: [NO_FRANCS, "0"],
  JP: [TRIANGLE, "-"],
  KR: [TRIANGLE, "-"],
};

const tidyCell = (cell, habit) =>
  tidy(
    (habit ? cell.replace(...habit) : cell)
      .replace(/(?<=[\d)%] ?)≈/g, "=")
      .replace(/≈/g, "")
      // The app's own minus is never the dash of a date or of a round price.
      .replace(/(\d[.,]?)−(?=.)/g, "$1 −")
      .replace(/(\d)[.,]−$/, "$1−"),
  );

export const gridOf = (text, { region }) =>
  text
    .replace(LINE_BREAK, "\n")
    .replace(QUOTED, unquoted)
    .split("\n")
    .map((line) =>
      line.split("\t").map((cell) => tidyCell(cell, HABITS[region])),
    );
