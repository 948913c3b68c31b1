import Delete from "lucide-react-native/icons/delete";
import { memo, useCallback, useEffect, useRef } from "react";
import { View } from "react-native";
import { Text } from "../../../ui/Text";
import { useColors } from "../../../ui/theme";
import { press } from "../sum/currentSum";
import { keyFeedback } from "./keyFeedback";
import { spanning, useStyle } from "./Keypad.style";
import { KEYS } from "./keys";
import { KeyArea, KeySurface } from "./KeySurface";

const HOLD_DELAY = 450;
const REPEAT_DELAY = 70;

const Key = ({ symbol, span }) => {
  const style = useStyle();
  const colors = useColors();
  const { id, name, kind = "operator", repeats } = KEYS[symbol];
  const timer = useRef(undefined);

  const onUp = useCallback(() => clearTimeout(timer.current), []);
  useEffect(() => onUp, [onUp]);

  const onDown = useCallback(() => {
    const strike = (delay) => {
      press(symbol);
      if (repeats)
        timer.current = setTimeout(() => strike(REPEAT_DELAY), delay);
    };
    onUp();
    keyFeedback();
    strike(HOLD_DELAY);
  }, [symbol, repeats, onUp]);

  return (
    <KeySurface
      testID={`key-${id}`}
      aria-label={name}
      style={[style.key, style[kind], span > 1 && spanning(span)]}
      pressedColor={kind === "equals" ? colors.accentPressed : colors.pressed}
      onDown={onDown}
      onUp={onUp}
    >
      {symbol === "⌫" ? (
        <Delete color={colors.accent} size={26} />
      ) : (
        <Text
          maxFontSizeMultiplier={1.3}
          style={[style.label, style[`${kind}Label`]]}
        >
          {symbol}
        </Text>
      )}
    </KeySurface>
  );
};

export const Keypad = memo(function Keypad({ rows }) {
  const style = useStyle();
  return (
    <KeyArea style={style.pad}>
      {rows.map((keys) => (
        <View key={keys[0].symbol} style={style.row}>
          {keys.map(({ symbol, span }) => (
            <Key key={symbol} symbol={symbol} span={span} />
          ))}
        </View>
      ))}
    </KeyArea>
  );
});
