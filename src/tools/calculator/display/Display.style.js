import { StyleSheet } from "react-native";
import { remembered } from "../../../memo/remembered";
import { RADIUS, themed, TOUCH } from "../../../ui/theme";

export const ARROW_SIZE = 16;
export const CARET_WIDTH = 2;
export const SUM_SIZES = [32, 20];
export const RESULT_SIZES = [48, 24];
export const MAX_TEXT_SCALE = 1.3;

const RESULT_HEIGHT = 68;

export const lineHeightAt = (fontSize) =>
  Math.min(Math.ceil(fontSize * 1.4), TOUCH);

/** The styles for each font size in use, which are cheaper to apply than inline ones. */
export const sized = remembered((fontSize) =>
  StyleSheet.create({
    text: { fontSize, minWidth: 1, minHeight: 1, userSelect: "none" },
    line: {
      height: lineHeightAt(fontSize),
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "flex-end",
    },
  }),
);

export const useStyle = themed((colors) => ({
  display: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  scrollerContent: { flexGrow: 1 },
  more: {
    position: "absolute",
    justifyContent: "center",
    backgroundColor: colors.page,
    pointerEvents: "none",
  },
  left: { left: 0, top: 0, bottom: 0 },
  right: { right: 0, top: 0, bottom: 0 },
  above: { left: 0, top: 0 },
  below: { left: 0, bottom: 0 },
  // Where room runs out, the sum gives way first, and then the result's margins.
  sum: { flexShrink: 1000, minHeight: TOUCH },
  resultLine: { flexShrink: 1, height: RESULT_HEIGHT, minHeight: TOUCH },
  expression: {
    flexGrow: 1,
    minHeight: TOUCH,
    justifyContent: "center",
    // Android gives a tap's place within the text under it, unless that takes no touches.
    pointerEvents: "box-only",
  },
  caret: { width: CARET_WIDTH, height: "80%", backgroundColor: colors.accent },
  result: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADIUS,
  },
  error: { flexShrink: 1, fontSize: 22, textAlign: "right" },
  offer: {
    minHeight: TOUCH,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "baseline",
    justifyContent: "flex-end",
    borderRadius: RADIUS,
  },
  paste: { position: "absolute", left: 0, bottom: RESULT_HEIGHT },
  menu: {
    position: "absolute",
    zIndex: 1,
    right: 0,
    bottom: 6,
    maxWidth: "100%",
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
  tape: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  tapeRow: {
    height: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADIUS,
  },
  tapeName: { flexShrink: 1, textAlign: "right" },
}));
