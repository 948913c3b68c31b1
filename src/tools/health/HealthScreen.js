import { formatNumber, KINDS } from "../../numbers/formatNumber";
import { useDeviceMarks } from "../../numbers/marks";
import { ChoiceField } from "../../ui/fields/ChoiceField";
import { Row } from "../../ui/fields/Field";
import { optionsOf, resultsOf, useStoredForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result, Results } from "../../ui/fields/Result";
import { Screen } from "../../ui/frame/Screen";
import { Note } from "../../ui/Text";
import { bodyFigures } from "./bodyFigures";
import { healthProfile } from "./healthProfile";

const ADULT_AGE = 20;

const GENDERS = optionsOf({ female: "Female", male: "Male" });
const ACTIVITIES = optionsOf({
  sedentary: "Sedentary",
  light: "Lightly active",
  moderate: "Moderately active",
  active: "Active",
  very_active: "Very active",
});

/** A BMI is always written with its one place: 25.0. */
const formatBmi = (bmi, { point }) => {
  const [whole, tenths = "0"] = formatNumber(bmi, KINDS.bmi).split(".");
  return whole + point + tenths;
};

export const HealthScreen = () => {
  const marks = useDeviceMarks();
  const form = useStoredForm(healthProfile);
  const fields = {
    heightCm: {
      ...form.number("heightCm", { min: 50, max: 250 }),
      name: "height",
    },
    weightKg: {
      ...form.number("weightKg", { min: 2, max: 400 }),
      name: "weight",
    },
    age: form.number("age", { min: 1, max: 120, whole: true, optional: true }),
    gender: form.choice("gender", GENDERS),
    activity: form.choice("activity", ACTIVITIES),
  };
  const { bmi, category, bmr, dailyNeed } = resultsOf(bodyFigures, fields);

  return (
    <Screen title="Health">
      <Row>
        <NumberField label="Height (cm)" field={fields.heightCm} />
        <NumberField label="Weight (kg)" field={fields.weightKg} />
      </Row>
      <Row>
        <NumberField label="Age" field={fields.age} />
        <ChoiceField label="Gender" field={fields.gender} />
      </Row>
      <ChoiceField label="Activity level" field={fields.activity} />
      <Results>
        <Result
          name="bmi"
          label="BMI"
          text={bmi && formatBmi(bmi, marks)}
          main
        />
        <Result name="category" label="Category" text={category} />
        <Result
          name="bmr"
          label="BMR (kcal a day)"
          value={bmr}
          kind={KINDS.energy}
        />
        <Result
          name="daily-need"
          label="Daily need (kcal)"
          value={dailyNeed}
          kind={KINDS.energy}
        />
      </Results>
      {fields.age.value?.lt(ADULT_AGE) && (
        <Note>The BMI categories are for adults, from age 20.</Note>
      )}
    </Screen>
  );
};
