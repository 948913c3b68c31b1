import { Platform } from "react-native";
import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { fitSize, textWidth } from "../../../ui/textWidth";
import { onHeld } from "../onHeld";
import { getSum, useSum } from "../sum/currentSum";
import { workOut } from "../sum/evaluate";
import { copyResult } from "../sum/sumActions";
import { RESULT_SIZES, sized, useStyle } from "./Display.style";
import { Scroller } from "./Scroller";

// Phones are told the answer by `press`, which a browser cannot do.
const SPOKEN = Platform.select({ web: { "aria-live": "polite" } });

const NO_RESULT = { role: "img", "aria-label": "No result" };

const Figures = ({ width, format }) => {
  const style = useStyle();
  const { cells, answered, failed } = useSum();
  const { value, error } = workOut(cells);

  if (failed && error) {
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

  const blank = cells.length === 0 ? "0" : "";
  const shown = value ? formatNumber(value, KINDS.sum, format) : blank;
  const fontSize = fitSize(textWidth(shown), width, ...RESULT_SIZES);

  return (
    <Text
      // As a new element, the answer is spoken even if the live result was the same.
      key={SPOKEN && answered}
      testID="result"
      {...(!shown && NO_RESULT)}
      bold
      figures
      allowFontScaling={false}
      tone={answered ? "accent" : value ? undefined : "quiet"}
      style={sized(fontSize).text}
    >
      {shown}
    </Text>
  );
};

const copyCurrentResult = () => {
  const { value } = workOut(getSum().cells);
  if (value) copyResult(value);
};

/** The live result, the answer, or why "=" was refused. A half-typed sum shows no error. */
export const ResultLine = ({ width, onHold }) => {
  const style = useStyle();
  return (
    <Scroller {...SPOKEN} horizontal style={style.resultLine}>
      <Touchable
        accessibilityHint="Copies the result"
        style={style.result}
        onPress={copyCurrentResult}
        onLongPress={onHeld(onHold)}
      >
        <Figures width={width} format={useNumberFormat()} />
      </Touchable>
    </Scroller>
  );
};
