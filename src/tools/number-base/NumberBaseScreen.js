import { useDeviceMarks } from "../../numbers/marks";
import { ChoiceField } from "../../ui/fields/ChoiceField";
import { optionsOf, useForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result, Results } from "../../ui/fields/Result";
import { Screen } from "../../ui/frame/Screen";
import { convertBase } from "./convertBase";

const BASE_NAMES = optionsOf({
  2: "Binary (2)",
  8: "Octal (8)",
  10: "Decimal (10)",
  16: "Hexadecimal (16)",
});

// The largest number has 53 binary digits, and people put spaces between them.
const LONGEST_TEXT = 80;

export const NumberBaseScreen = () => {
  const form = useForm("number-base");
  const base = form.choice("base", BASE_NAMES, "10");
  const value = form.text("value");
  const { inBases, error } = convertBase({
    text: value.text,
    base: Number(base.value),
    marks: useDeviceMarks(),
  });

  return (
    <Screen title="Number converter">
      <ChoiceField label="Base" field={base} />
      <NumberField
        label="Number"
        field={{ ...value, error }}
        limit={LONGEST_TEXT}
        inputMode={base.value === "16" ? "text" : "numeric"}
        autoCapitalize="none"
      />
      <Results>
        {BASE_NAMES.map(({ value: to, label }) => (
          <Result
            key={to}
            name={`base-${to}`}
            label={label}
            text={inBases?.[to]}
          />
        ))}
      </Results>
    </Screen>
  );
};
