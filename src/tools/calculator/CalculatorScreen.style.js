import { StyleSheet } from "react-native";
import { GAP } from "../../ui/theme";

export const FOOT = 8;

export const style = StyleSheet.create({
  tall: { flexGrow: 1, paddingBottom: FOOT },
  tallDisplay: { flexGrow: 1 },
  wide: { flexGrow: 1, flexDirection: "row", gap: GAP, paddingBottom: FOOT },
  widePad: { flex: 1 },
});
