import digits from "./data/digits.json";

const STAND_INS = [
  ["-", "−‐‑‒–—﹣"],
  [" ", "\u00a0\u2002\u2003\u2007\u2008\u2009\u200a\u202f\u3000"],
  ["'", "’‘ʼ´٬⹁"],
  [",", "،"],
  [".", "。"],
  ["%", "٪"],
];

// Zero-width characters, and those that set the direction of writing.
const UNSEEN =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/;

const asciiFor = (character) => {
  const code = character.codePointAt(0);
  if (code >= 0xff01 && code <= 0xff5e) {
    return String.fromCharCode(code - 0xfee0);
  }
  const zero = digits.zeros.find((first) => code >= first && code < first + 10);
  if (zero) return String(code - zero);
  if (UNSEEN.test(character)) return "";
  const standIn = STAND_INS.find(([, others]) => others.includes(character));
  return standIn?.[0] ?? character;
};

/** Puts ASCII in place of every script's digits, full-width characters, and odd dashes, marks and spaces. */
export const toAscii = (text) => text.replace(/[^\0-\x7f]/gu, asciiFor).trim();
