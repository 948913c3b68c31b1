import { roundTo } from "../../numbers/round";

export const ACTIVITY_FACTORS = {
  sedentary: "1.2",
  light: "1.375",
  moderate: "1.55",
  active: "1.725",
  very_active: "1.9",
};

const categoryOf = (bmi) => {
  if (bmi.lt("18.5")) return "Underweight";
  if (bmi.lt(25)) return "Normal";
  return bmi.lt(30) ? "Overweight" : "Obese";
};

/** BMI, classified as rounded to one place, and the Mifflin-St Jeor BMR in kcal a day. */
export const bodyFigures = ({ heightCm, weightKg, age, gender, activity }) => {
  const bmi = weightKg.div(heightCm.div(100).pow(2));
  const category = categoryOf(roundTo(bmi, 1));
  if (!age) return { bmi, category };
  const energy = weightKg
    .mul(10)
    .add(heightCm.mul("6.25"))
    .sub(age.mul(5))
    .add(gender === "male" ? 5 : -161);
  const bmr = energy.gt(0) ? energy : undefined;
  return {
    bmi,
    category,
    bmr,
    dailyNeed: bmr?.mul(ACTIVITY_FACTORS[activity]),
  };
};
