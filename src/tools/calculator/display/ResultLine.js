import { Platform } from "react-native";
import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { fitSize, textWidth } from "../../../ui/textWidth";
import { useSum } from "../actions/currentSum";
import { copyCurrentResult } from "../actions/sumActions";
import { onHeld } from "../onHeld";
import { cellsOf } from "../sum/editing";
import { workOut } from "../sum/evaluate";
import { sized, useStyle } from "./Display.style";
import { Scroller } from "./Scroller";

// Phones are told the answer by `press`, which a browser cannot do.
const SPOKEN = Platform.select({ web: { "aria-live": "polite" } });

const ACTIONS = [{ name: "longpress", label: "Copy options" }];

const NO_RESULT = { role: "img", "aria-label": "No result" };

// The line's height, and the largest figures in it.
const ROOMY = { height: 72, largest: 48 };
const LOW = { height: 48, largest: 34 };
// So many ems always fit, and a longer result scrolls.
const EMS_IN_SIGHT = 12;
const LONGEST_ERROR_EMS = 13;

const Figures = ({ width, largest, format }) => {
  const sum = useSum();
  const { cells, answered, failed } = sum;
  const { value, error } = workOut(cellsOf(sum));

  if (failed && error) {
    return (
      <Text
        testID="result"
        bold
        tone="danger"
        allowFontScaling={false}
        style={sized(fitSize(LONGEST_ERROR_EMS, width, 26)).text}
      >
        {error}
      </Text>
    );
  }

  const blank = cells.length === 0 ? "0" : "";
  const shown = value ? formatNumber(value, KINDS.sum, format) : blank;
  const smallest = fitSize(EMS_IN_SIGHT, width, 24);
  const fontSize = fitSize(textWidth(shown), width, largest, smallest);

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

/** The live result, the answer, or why "=" was refused. A half-typed sum shows no error. */
export const ResultLine = ({ width, isLow, onHold }) => {
  const style = useStyle();
  const format = useNumberFormat();
  const { height, largest } = isLow ? LOW : ROOMY;
  return (
    <Scroller {...SPOKEN} horizontal style={{ height }}>
      <Touchable
        accessibilityHint="Copies the result"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onHold}
        style={style.result}
        onPress={copyCurrentResult}
        onLongPress={onHeld(onHold)}
      >
        <Figures width={width} largest={largest} format={format} />
      </Touchable>
    </Scroller>
  );
};
