import { useEffect, useRef } from "react";
import { Platform, Pressable, ScrollView, View } from "react-native";
import { useNumberFormat } from "../../state/settings";
import { Text } from "../../ui/Text";
import { textWidth } from "../../ui/textWidth";
import { getSum, placeCaret, useSum } from "./currentSum";
import { CARET_WIDTH, EXPRESSION_SIZES, useStyle } from "./Display.style";
import { caretAt, fitText } from "./fitting";
import { showCells } from "./showCells";

const NO_BREAK_SPACE = "\u00a0";

// On a phone a label would be spoken in place of the sum, not before it.
const NAME = Platform.select({
  web: { "aria-label": "Expression" },
  default: { accessibilityHint: "The expression" },
});

const layOut = ({ cells }, { format, width, scale }) => {
  const shown = showCells(cells, format, NO_BREAK_SPACE);
  const sizes = EXPRESSION_SIZES.map((size) => size * scale);
  return { shown, ...fitText(shown.join(""), width - CARET_WIDTH, ...sizes) };
};

const Typed = ({ space, onOverflow }) => {
  const style = useStyle();
  const sum = useSum();
  const { shown, fontSize, overflows } = layOut(sum, space);
  const before = shown.slice(0, sum.caret).join("");

  const hiddenCaretX = overflows ? textWidth(before) * fontSize : undefined;
  useEffect(() => {
    if (hiddenCaretX !== undefined) onOverflow(hiddenCaretX);
  }, [hiddenCaretX, onOverflow]);

  const half = (text) =>
    text !== "" && (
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
    <>
      {half(before)}
      {!sum.answered && (
        <View role="img" aria-label="caret" style={style.caret} />
      )}
      {half(shown.slice(sum.caret).join(""))}
    </>
  );
};

/** The sum and its caret. It is no text field, so the system keyboard never opens. */
export const ExpressionLine = ({ width, scale, onHold }) => {
  const style = useStyle();
  const space = { format: useNumberFormat(), width, scale };
  const scroller = useRef(null);
  const scrolled = useRef(0);

  const keepInSight = (caretX) => {
    const margin = width / 4;
    const x = Math.min(
      Math.max(scrolled.current, caretX + margin - width),
      caretX - margin,
    );
    scroller.current.scrollTo({ x: Math.max(x, 0), animated: false });
  };

  const tap = ({ nativeEvent: { locationX, offsetX, key } }) => {
    // A keyboard has no place to point at.
    if (key) return onHold();
    const { shown, fontSize } = layOut(getSum(), space);
    const start = Math.max(
      width - CARET_WIDTH - textWidth(shown.join("")) * fontSize,
      0,
    );
    return placeCaret(
      caretAt(shown, ((locationX ?? offsetX) - start) / fontSize),
    );
  };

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
        {...NAME}
        accessibilityActions={[{ name: "longpress", label: "Paste or copy" }]}
        onAccessibilityAction={onHold}
        style={[style.line, style.expression]}
        onPress={tap}
        onLongPress={onHold}
      >
        <Typed space={space} onOverflow={keepInSight} />
      </Pressable>
    </ScrollView>
  );
};
