import { StyleSheet } from "react-native";
import { GAP, TOUCH } from "../../ui/theme";

const ROW = TOUCH + 5;

export const style = StyleSheet.create({
  tall: { flex: 1, gap: 6, paddingBottom: 12 },
  tallDisplay: { flex: 1 },
  tallPad: { height: "58%", minHeight: 6 * ROW, maxHeight: 520 },
  wide: { flex: 1, flexDirection: "row", gap: GAP, paddingBottom: 12 },
  widePad: { flex: 1 },
});
