import { router } from "expo-router";
import { View } from "react-native";
import { IconButton } from "../../ui/Button";
import { Screen } from "../../ui/frame/Screen";
import { useColumn } from "../../ui/frame/useColumn";
import { History } from "../../ui/icons";
import { style } from "./CalculatorScreen.style";
import { Display } from "./display/Display";
import { MAX_TEXT_SCALE } from "./display/Display.style";
import { Keypad } from "./keypad/Keypad";
import { TALL_PAD, WIDE_PAD } from "./keypad/keys";
import { useHardwareKeys } from "./keypad/useHardwareKeys";

// On its side, a phone has the display and the pad next to each other.
const WIDE_COLUMN = 900;
const WIDE_DISPLAY_SHARE = 0.39;

export const CalculatorScreen = () => {
  const { isLow } = useColumn();
  const maxWidth = isLow ? WIDE_COLUMN : undefined;
  const column = useColumn(maxWidth);
  const width = isLow
    ? Math.floor(column.width * WIDE_DISPLAY_SHARE)
    : column.width;
  const scale = Math.min(Math.max(column.fontScale, 1), MAX_TEXT_SCALE);

  useHardwareKeys();

  return (
    <Screen
      title="Calculator"
      bare
      placesToasts
      maxWidth={maxWidth}
      actions={
        <IconButton
          icon={History}
          label="History"
          onPress={() => router.navigate("/history")}
        />
      }
    >
      <View style={[isLow ? style.wide : style.tall, column.padding]}>
        <View style={isLow ? { width } : style.tallDisplay}>
          <Display width={width} scale={scale} />
        </View>
        <View style={isLow ? style.widePad : style.tallPad}>
          <Keypad rows={isLow ? WIDE_PAD : TALL_PAD} />
        </View>
      </View>
    </Screen>
  );
};
