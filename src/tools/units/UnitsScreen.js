import { KINDS } from "../../numbers/formatNumber";
import { ChoiceField } from "../../ui/fields/ChoiceField";
import { Row } from "../../ui/fields/Field";
import { chosenOption, resultsOf, useForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result, Results } from "../../ui/fields/Result";
import { Screen } from "../../ui/frame/Screen";
import { Heading } from "../../ui/Text";
import { CATEGORIES, convertUnits, leastOf } from "./units";

export const UnitsScreen = () => {
  const form = useForm("units");
  const category = form.choice("category", CATEGORIES);
  const { units, usual } = chosenOption(category);
  // Each category keeps its own pair. A draft may also hold one under the bare names.
  const [from, to] = ["from", "to"].map((side, index) => ({
    ...form.choice(
      `${side}-${category.value}`,
      units,
      form.choice(side, units, usual[index]).value,
    ),
    name: side,
  }));
  const swap = () => {
    from.onChange(to.value);
    to.onChange(from.value);
  };
  const value = form.number("value", { min: leastOf(chosenOption(from)) });
  const converted = resultsOf(
    convertUnits,
    { value },
    { from: chosenOption(from), units },
  );

  return (
    <Screen title="Units">
      <ChoiceField label="Category" field={category} />
      <NumberField
        label="Value"
        field={value}
        signed={category.value === "temperature"}
      />
      <Row onSwap={swap}>
        <ChoiceField picker label="From" field={from} />
        <ChoiceField picker label="To" field={to} />
      </Row>
      <Result
        name="value"
        label={chosenOption(to).label}
        value={converted[to.value]}
        kind={KINDS.measure}
        main
      />
      <Results>
        <Heading>In every unit</Heading>
        {units.map((unit) => (
          <Result
            key={unit.value}
            name={unit.value}
            label={unit.label}
            value={converted[unit.value]}
            kind={KINDS.measure}
          />
        ))}
      </Results>
    </Screen>
  );
};
