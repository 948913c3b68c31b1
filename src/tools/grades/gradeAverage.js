import { Fraction } from "fraction.js";

// Points in tenths, by letter, from the best.
const WITH_MINUSES = {
  "A+": 43,
  A: 40,
  "A-": 37,
  "B+": 33,
  B: 30,
  "B-": 27,
  "C+": 23,
  C: 20,
  "C-": 17,
  "D+": 13,
  D: 10,
  "D-": 7,
  F: 0,
};

export const SCALES = {
  4.5: {
    "A+": 45,
    A: 40,
    "B+": 35,
    B: 30,
    "C+": 25,
    C: 20,
    "D+": 15,
    D: 10,
    F: 0,
  },
  4.3: WITH_MINUSES,
  "4.0": { ...WITH_MINUSES, "A+": 40 },
};

export const ALL_LETTERS = Object.keys(WITH_MINUSES);

/** The average weighted by credits. There is none while a course lacks its credits, or its letter on this scale. */
export const gradeAverage = ({ scale, courses }) => {
  const tenths = SCALES[scale];
  if (!courses.every(({ credits, grade }) => credits && grade in tenths))
    return {};
  const sum = (term) =>
    courses.reduce((total, course) => total.add(term(course)), new Fraction(0));
  const totalCredits = sum(({ credits }) => credits);
  if (totalCredits.equals(0)) return {};
  return {
    average: sum(({ credits, grade }) => credits.mul(tenths[grade]))
      .div(totalCredits)
      .div(10),
  };
};
