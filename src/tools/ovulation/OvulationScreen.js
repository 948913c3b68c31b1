import { DateField } from "../../ui/fields/DateField";
import { resultsOf, useStoredForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result, Results } from "../../ui/fields/Result";
import { Screen } from "../../ui/frame/Screen";
import { Note } from "../../ui/Text";
import { useClock } from "../../ui/useClock";
import { cycleDates } from "./cycleDates";
import { cycleInput } from "./cycleInput";

const IN_THE_FUTURE = {
  value: undefined,
  error: "Choose today or an earlier date.",
};

export const OvulationScreen = () => {
  const { today } = useClock();
  const form = useStoredForm(cycleInput);
  const start = form.date("lastStart");
  const lastStart = {
    ...start,
    name: "start",
    ...(start.value > today && IN_THE_FUTURE),
  };
  const cycleLength = {
    ...form.number("cycleLength", { min: 21, max: 45, whole: true }),
    name: "cycle",
  };
  const dates = resultsOf(cycleDates, { lastStart, cycleLength });

  return (
    <Screen title="Ovulation">
      <DateField label="First day of the last period" field={lastStart} />
      <NumberField label="Cycle length (days)" field={cycleLength} />
      <Results>
        <Result
          name="ovulation"
          label="Ovulation"
          text={dates.ovulation}
          main
        />
        <Result
          name="fertile-from"
          label="Fertile from"
          text={dates.fertileFrom}
        />
        <Result
          name="fertile-to"
          label="Fertile until"
          text={dates.fertileTo}
        />
        <Result
          name="next-period"
          label="Next period"
          text={dates.nextPeriod}
        />
      </Results>
      <Note>These dates are estimates only. This is not contraception.</Note>
    </Screen>
  );
};
