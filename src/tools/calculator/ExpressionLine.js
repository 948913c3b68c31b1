import { useLayoutEffect, useRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Text } from "../../ui/Text";
import { textWidth } from "../../ui/textWidth";
import { placeCaret } from "./currentSum";
import { CARET_WIDTH, EXPRESSION_SIZES, useStyle } from "./Display.style";
import { showCells } from "./showCells";
import { caretAt, fitText } from "./fitting";

const NO_BREAK_SPACE = "\u00a0";

/** The sum and its caret. It is no text field, so the system keyboard never opens. */
export const ExpressionLine = ({
  sum,
  format,
  width,
  scale,
  onTap,
  onHold,
}) => {
  const style = useStyle();
  const scroller = useRef(null);
  const scrolled = useRef(0);

  const shown = showCells(sum.cells, format, NO_BREAK_SPACE);
  const before = shown.slice(0, sum.caret).join("");
  const after = shown.slice(sum.caret).join("");
  const [largest, smallest] = EXPRESSION_SIZES.map((size) => size * scale);
  const { fontSize, overflows } = fitText(
    before + after,
    width - CARET_WIDTH,
    largest,
    smallest,
  );

  const caretX = textWidth(before) * fontSize;
  useLayoutEffect(() => {
    if (!overflows) return;
    const margin = width / 4;
    const x = Math.min(
      Math.max(scrolled.current, caretX + margin - width),
      caretX - margin,
    );
    scroller.current.scrollTo({ x: Math.max(x, 0), animated: false });
  }, [overflows, caretX, width]);

  const tap = ({ nativeEvent: { locationX, offsetX, key } }) => {
    // A keyboard has no place to point at.
    if (key) return onHold();
    const start = Math.max(
      width - CARET_WIDTH - textWidth(before + after) * fontSize,
      0,
    );
    placeCaret(caretAt(shown, ((locationX ?? offsetX) - start) / fontSize));
    return onTap();
  };

  const half = (text) => (
    <Text
      figures
      allowFontScaling={false}
      tone={sum.answered ? "quiet" : undefined}
      style={[style.typed, { fontSize }]}
    >
      {text}
    </Text>
  );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={style.scroller}
      contentContainerStyle={style.scrollerContent}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        (scrolled.current = nativeEvent.contentOffset.x)
      }
    >
      <Pressable
        testID="expression"
        role="group"
        aria-label={`Expression: ${before + after || "empty"}`}
        accessibilityActions={[{ name: "longpress", label: "Paste or copy" }]}
        onAccessibilityAction={onHold}
        style={[style.line, style.expression]}
        onPress={tap}
        onLongPress={onHold}
      >
        {half(before)}
        <View style={[style.caret, sum.answered && style.noCaret]} />
        {half(after)}
      </Pressable>
    </ScrollView>
  );
};
