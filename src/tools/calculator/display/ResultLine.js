import { Platform } from "react-native";
import {
  KINDS,
  formatNumber,
  withoutSeparators,
} from "../../../numbers/formatNumber";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { copy } from "../../../ui/feedback/copy";
import { Text } from "../../../ui/Text";
import { ABOVE_KEYS, getSum, useSum } from "../sum/currentSum";
import { evaluate } from "../sum/evaluate";
import { RESULT_SIZES, sized, useStyle } from "./Display.style";
import { fitText } from "./fitting";
import { SideScroller } from "./SideScroller";

// Phones are told the answer by `press`, which a browser cannot do.
const SPOKEN = Platform.select({ web: { "aria-live": "polite" } });

const Figures = ({ width }) => {
  const style = useStyle();
  const sum = useSum();
  const format = useNumberFormat();
  const { value, error } = evaluate(sum);

  if (sum.failed && error) {
    return (
      <Text
        testID="result"
        bold
        tone="danger"
        maxFontSizeMultiplier={1.2}
        style={[style.error, { width }]}
      >
        {error}
      </Text>
    );
  }

  const blank = sum.cells.length === 0 ? "0" : "";
  const shown = value ? formatNumber(value, KINDS.sum, format) : blank;

  return (
    <Text
      // As a new element, the answer is spoken even if the live result was the same.
      key={sum.answered}
      testID="result"
      {...(!shown && { role: "img", "aria-label": "No result" })}
      bold
      figures
      allowFontScaling={false}
      tone={sum.answered ? "accent" : value ? undefined : "quiet"}
      style={[
        style.answer,
        sized(fitText(shown, width, ...RESULT_SIZES).fontSize),
      ]}
    >
      {shown}
    </Text>
  );
};

/** The live result, the answer, or why "=" was refused. A half-typed sum shows no error. */
export const ResultLine = ({ width, onHold }) => {
  const style = useStyle();
  const format = useNumberFormat();

  const copyResult = () => {
    const { value } = evaluate(getSum());
    if (value)
      copy(
        withoutSeparators(formatNumber(value, KINDS.sum, format)),
        ABOVE_KEYS,
      );
  };

  return (
    <SideScroller {...SPOKEN} width={width}>
      <Touchable
        accessibilityHint="Copies the result"
        style={[style.line, style.result]}
        onPress={copyResult}
        onLongPress={onHold}
      >
        <Figures width={width} />
      </Touchable>
    </SideScroller>
  );
};
