import { memo, useEffect, useRef } from "react";
import { Platform, Pressable, View } from "react-native";
import { useNumberFormat } from "../../../state/settings";
import { Text } from "../../../ui/Text";
import { textWidth } from "../../../ui/textWidth";
import { getSum, placeCaret, useSum } from "../sum/currentSum";
import { formatCells } from "../sum/formatCells";
import {
  CARET_WIDTH,
  EXPRESSION_SIZES,
  sized,
  useStyle,
} from "./Display.style";
import { caretAt, fitText } from "./fitting";
import { SideScroller } from "./SideScroller";

const NO_BREAK_SPACE = "\u00a0";

// On a phone a label would be spoken in place of the sum, not before it.
const NAME = Platform.select({
  web: { "aria-label": "Expression" },
  default: { accessibilityHint: "The expression" },
});

const layOut = ({ cells }, { format, width, scale }) => {
  const shown = formatCells(cells, format, NO_BREAK_SPACE);
  const sizes = EXPRESSION_SIZES.map((size) => size * scale);
  return { shown, ...fitText(shown.join(""), width - CARET_WIDTH, ...sizes) };
};

const Caret = memo(function Caret() {
  return <View role="img" aria-label="caret" style={useStyle().caret} />;
});

const Typed = ({ space, scroller }) => {
  const style = useStyle();
  const sum = useSum();
  const { shown, fontSize, overflows } = layOut(sum, space);
  const before = shown.slice(0, sum.caret).join("");

  // Aiming past the end makes sure of reaching it.
  const overshoot = sum.caret === shown.length ? 2 : 1;
  const hiddenCaretX = overflows
    ? textWidth(before) * fontSize * overshoot
    : undefined;
  useEffect(() => {
    if (hiddenCaretX !== undefined) scroller.current?.reveal(hiddenCaretX);
  }, [hiddenCaretX, space.width, scroller]);

  const half = (text) =>
    text !== "" && (
      <Text
        figures
        allowFontScaling={false}
        tone={sum.answered ? "quiet" : undefined}
        style={[style.typed, sized(fontSize)]}
      >
        {text}
      </Text>
    );

  return (
    <>
      {half(before)}
      {!sum.answered && <Caret />}
      {half(shown.slice(sum.caret).join(""))}
    </>
  );
};

/** The sum and its caret. It is no text field, so the system keyboard never opens. */
export const ExpressionLine = ({ width, scale, onHold }) => {
  const style = useStyle();
  const space = { format: useNumberFormat(), width, scale };
  const scroller = useRef(null);

  const tap = ({ nativeEvent: { locationX, offsetX, key } }) => {
    // A keyboard has no place to point at.
    if (key) return onHold();
    const { shown, fontSize, overflows } = layOut(getSum(), space);
    const ems = textWidth(shown.join(""));
    // Along a long line, the screen's rounding of each glyph would add up.
    const drawn = overflows
      ? scroller.current.contentWidth() - CARET_WIDTH
      : ems * fontSize;
    const start = Math.max(width - CARET_WIDTH - drawn, 0);
    return placeCaret(
      caretAt(shown, (((locationX ?? offsetX) - start) / drawn) * ems),
    );
  };

  return (
    <SideScroller ref={scroller} width={width}>
      <Pressable
        testID="expression"
        role="group"
        {...NAME}
        accessibilityActions={[{ name: "longpress", label: "Paste or copy" }]}
        onAccessibilityAction={onHold}
        style={[style.line, style.expression]}
        onPress={tap}
        onLongPress={onHold}
      >
        <Typed space={space} scroller={scroller} />
      </Pressable>
    </SideScroller>
  );
};
