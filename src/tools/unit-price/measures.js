// Which labels name one unit, and which units are ranked together.

// By standard unit: how many of each unit make one, and how that unit is spelt.
const SPELLINGS = {
  kg: {
    1: "kg kilo kilogram kilogramme kilogramm kilogramo кг",
    1000: "g gr gm grm gram gramme gramm gramo grama grammi г",
    1000000: "mg milligram milligramme milligramm мг",
  },
  lb: { 1: "lb pound", 16: "oz ounce" },
  L: {
    1: "l lt ltr liter litre litro litri л",
    10: "dl deciliter decilitre",
    100: "cl centiliter centilitre",
    1000: "ml cc milliliter millilitre mililitro мл",
  },
  "fl oz": { 1: "floz flounce fluidoz fluidounce" },
  gal: { 1: "gal gallon" },
  qt: { 1: "qt quart" },
  pt: { 1: "pt pint" },
  m: { 1: "m meter metre", 100: "cm centimeter centimetre" },
  ft: { 1: "ft foot feet" },
  pack: { 1: "pack pk" },
  piece: { 1: "piece pc each ea item unit count ct" },
};

const pluralsOf = (word) => [
  `${word}s`,
  word.replace(/([sxzo]|[cs]h)$/, "$1es"),
  word.replace(/y$/, "ies"),
  word.replace(/fe?$/, "ves"),
];

const KNOWN = new Map(
  Object.entries(SPELLINGS).flatMap(([standard, units]) =>
    Object.entries(units).flatMap(([count, spellings]) =>
      spellings
        .split(" ")
        .flatMap((word) => [word, ...pluralsOf(word)])
        .map((key) => [key, { standard, count: Number(count) }]),
    ),
  ),
);

const keyOf = (label) =>
  label.normalize("NFKC").toLowerCase().replace(/[\s.]/g, "") || "piece";

/**
 * For each label, the `standard` unit that it is ranked by, and the `count` of it
 * that make one. An unknown label stands for itself, or for its singular among the others.
 */
export const measuresOf = (labels) => {
  const keys = labels.map(keyOf);
  return keys.map((key) => {
    const singular = keys.find(
      (other) => other !== key && pluralsOf(other).includes(key),
    );
    const standard = labels[keys.indexOf(singular ?? key)].trim();
    return KNOWN.get(key) ?? { standard, count: 1 };
  });
};
