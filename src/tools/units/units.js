import { Fraction } from "fraction.js";

// A unit is `(value + zero) × size` of its category's base unit.
const unit = (value, name, symbol, size, zero = 0) => ({
  value,
  label: `${name} (${symbol})`,
  brief: { text: symbol, detail: name },
  size: new Fraction(size),
  zero: new Fraction(zero),
});

const INCH = new Fraction("0.0254");
const POUND = new Fraction("0.45359237");
const US_GALLON = INCH.pow(3).mul(231).mul(1000);

export const CATEGORIES = [
  {
    value: "length",
    label: "Length",
    usual: ["cm", "in"],
    units: [
      unit("mm", "Millimetres", "mm", "0.001"),
      unit("cm", "Centimetres", "cm", "0.01"),
      unit("dm", "Decimetres", "dm", "0.1"),
      unit("m", "Metres", "m", "1"),
      unit("km", "Kilometres", "km", "1000"),
      unit("in", "Inches", "in", INCH),
      unit("ft", "Feet", "ft", "0.3048"),
      unit("yd", "Yards", "yd", "0.9144"),
      unit("mi", "Miles", "mi", "1609.344"),
    ],
  },
  {
    value: "area",
    label: "Area",
    usual: ["m2", "ft2"],
    units: [
      unit("cm2", "Square centimetres", "cm²", "0.0001"),
      unit("m2", "Square metres", "m²", "1"),
      unit("km2", "Square kilometres", "km²", "1000000"),
      unit("ha", "Hectares", "ha", "10000"),
      unit("in2", "Square inches", "in²", INCH.pow(2)),
      unit("ft2", "Square feet", "ft²", INCH.mul(12).pow(2)),
      unit("yd2", "Square yards", "yd²", INCH.mul(36).pow(2)),
      unit("acre", "Acres", "ac", "4046.8564224"),
      unit("mi2", "Square miles", "mi²", INCH.mul(63360).pow(2)),
    ],
  },
  {
    value: "weight",
    label: "Weight",
    usual: ["kg", "lb"],
    units: [
      unit("mg", "Milligrams", "mg", "0.000001"),
      unit("g", "Grams", "g", "0.001"),
      unit("kg", "Kilograms", "kg", "1"),
      unit("t", "Tonnes", "t", "1000"),
      unit("oz", "Ounces", "oz", POUND.div(16)),
      unit("lb", "Pounds", "lb", POUND),
      unit("st", "Stones", "st", POUND.mul(14)),
    ],
  },
  {
    value: "volume",
    label: "Volume",
    usual: ["l", "gal"],
    units: [
      unit("ml", "Millilitres", "mL", "0.001"),
      unit("l", "Litres", "L", "1"),
      unit("m3", "Cubic metres", "m³", "1000"),
      unit("tsp", "US teaspoons", "tsp", US_GALLON.div(768)),
      unit("tbsp", "US tablespoons", "tbsp", US_GALLON.div(256)),
      unit("floz", "US fluid ounces", "fl oz", US_GALLON.div(128)),
      unit("cup", "US cups", "cup", US_GALLON.div(16)),
      unit("pt", "US pints", "pt", US_GALLON.div(8)),
      unit("qt", "US quarts", "qt", US_GALLON.div(4)),
      unit("gal", "US gallons", "gal", US_GALLON),
      unit("gal-uk", "UK gallons", "gal", "4.54609"),
    ],
  },
  {
    value: "temperature",
    label: "Temperature",
    usual: ["c", "f"],
    units: [
      unit("c", "Celsius", "°C", "1", "273.15"),
      unit("f", "Fahrenheit", "°F", "5/9", "459.67"),
      unit("k", "Kelvin", "K", "1"),
    ],
  },
];

/** The least that a unit can measure: 0, or absolute zero. */
export const leastOf = ({ zero }) => zero.neg().toString();

/** A value in every unit of its category, by the units' ids. */
export const convertUnits = ({ value, from, units }) => {
  const base = value.add(from.zero).mul(from.size);
  return Object.fromEntries(
    units.map((to) => [to.value, base.div(to.size).sub(to.zero)]),
  );
};
