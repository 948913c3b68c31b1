import { oneOf, recordOf, text } from "../../state/shapes";
import { createStored } from "../../state/storage";
import { ACTIVITY_FACTORS } from "./bodyFigures";

const BLANK = {
  heightCm: "",
  weightKg: "",
  age: "",
  gender: "female",
  activity: "sedentary",
};

export const healthProfile = createStored({
  name: "health-profile",
  initial: BLANK,
  shape: recordOf(
    {
      heightCm: text,
      weightKg: text,
      age: text,
      gender: oneOf(["female", "male"]),
      activity: oneOf(Object.keys(ACTIVITY_FACTORS)),
    },
    BLANK,
  ),
});
