import { ScrollView, View } from "react-native";
import { KINDS, showNumber, withoutSeparators } from "../../numbers/showNumber";
import { Touchable } from "../../ui/Button";
import { copy } from "../../ui/copy";
import { Text } from "../../ui/Text";
import { ABOVE_KEYS } from "./currentSum";
import { MAX_TEXT_SCALE, RESULT_SIZES, useStyle } from "./Display.style";
import { evaluate } from "./evaluate";
import { fitText } from "./fitting";

/** The live result, the answer, or why "=" was refused. A half-typed sum shows no error. */
export const ResultLine = ({ sum, format, width, onHold }) => {
  const style = useStyle();
  const { value, error } = evaluate(sum);

  if (sum.failed && error) {
    return (
      <View role="alert" style={[style.line, style.scroller, style.result]}>
        <Text
          testID="result"
          bold
          tone="danger"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={style.error}
        >
          {error}
        </Text>
      </View>
    );
  }

  const blank = sum.cells.length === 0 ? "0" : "";
  const shown = value ? showNumber(value, KINDS.sum, format) : blank;
  const { fontSize } = fitText(shown, width, ...RESULT_SIZES);

  return (
    <ScrollView
      horizontal
      style={style.scroller}
      contentContainerStyle={style.scrollerContent}
    >
      <Touchable
        aria-label={shown ? `Result ${shown}, copy` : "No result"}
        style={[style.line, style.result]}
        onPress={() => shown && copy(withoutSeparators(shown), ABOVE_KEYS)}
        onLongPress={onHold}
      >
        <Text
          // A browser speaks an alert when it is added; phones are told by `press`.
          key={sum.answered}
          role={sum.answered ? "alert" : undefined}
          testID="result"
          bold
          figures
          allowFontScaling={false}
          tone={sum.answered ? "accent" : value ? undefined : "quiet"}
          style={[style.answer, { fontSize }]}
        >
          {shown}
        </Text>
      </Touchable>
    </ScrollView>
  );
};
