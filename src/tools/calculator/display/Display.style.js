import { StyleSheet } from "react-native";
import { remembered } from "../../../memo/remembered";
import { RADIUS, themed, TOUCH } from "../../../ui/theme";

export const CARET_WIDTH = 2;
export const EXPRESSION_SIZES = [32, 20];
export const RESULT_SIZES = [48, 24];
export const MAX_TEXT_SCALE = 1.3;

/** A style for each font size in use, which is cheaper to apply than an inline one. */
export const sized = remembered(
  (fontSize) => StyleSheet.create({ text: { fontSize } }).text,
);

export const useStyle = themed((colors) => ({
  more: {
    position: "absolute",
    top: 0,
    bottom: 0,
    justifyContent: "center",
    backgroundColor: colors.page,
    pointerEvents: "none",
  },
  scrollerContent: { flexGrow: 1 },
  line: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  expression: { height: 52 },
  typed: { userSelect: "none", pointerEvents: "none" },
  caret: {
    width: CARET_WIDTH,
    height: 36,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
  result: { height: 68, borderRadius: RADIUS },
  answer: { minWidth: 1, minHeight: 1 },
  error: { flexShrink: 1, fontSize: 22, textAlign: "right" },
  menu: {
    position: "absolute",
    zIndex: 1,
    right: 0,
    bottom: 6,
    minHeight: 56,
    alignItems: "center",
    flexDirection: "row",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
  tape: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  tapeRow: {
    height: TOUCH,
    justifyContent: "center",
    alignItems: "flex-end",
    borderRadius: RADIUS,
  },
}));
