// Widths in ems of Inter's tabular glyphs. With them figures are sized, and a
// tap is placed, without measuring text.
const FIGURE = 0.648;
const OTHERS = {
  ".": 0.269,
  ",": 0.269,
  " ": 0.269,
  "\u00a0": 0.269,
  "\u202f": 0.182,
  "(": 0.391,
  ")": 0.391,
  "%": 0.982,
  e: 0.596,
};

export const textWidth = (text) => {
  let width = 0;
  for (const character of text) width += OTHERS[character] ?? FIGURE;
  return width;
};
