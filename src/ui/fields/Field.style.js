import { Platform } from "react-native";
import { REGULAR } from "../platform/fonts";
import { GAP, RADIUS, themed, TOUCH } from "../theme";

const HEIGHT = 48;

export const useStyle = themed((colors) => ({
  row: { flexDirection: "row", gap: GAP },
  stack: { gap: GAP },
  cell: { flex: 1 },
  swap: { marginHorizontal: -12, marginTop: 23, alignSelf: "flex-start" },
  stackedSwap: { alignSelf: "center", marginVertical: -12 },
  field: { gap: 4 },
  box: {
    minHeight: HEIGHT,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  invalid: { borderColor: colors.danger },
  entry: { ...REGULAR, fontSize: 24, textAlign: "center", color: colors.text },
  longEntry: { fontSize: 16 },
  words: { fontSize: 18, textAlign: "left" },
  compact: { minHeight: TOUCH },
  wheels: { alignSelf: "center" },
  dateInput: {
    width: "100%",
    fontSize: 18,
    borderStyle: "solid",
    boxSizing: "border-box",
  },
  compactDateInput: { width: "auto", paddingHorizontal: 4 },
  inputRow: { flexDirection: "row", gap: 4 },
  input: { flex: 1, minWidth: 0 },
  opener: { justifyContent: "center" },
  openerLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  centred: { textAlign: "center" },
  chosen: { flexShrink: 1, fontSize: 18, textAlign: "center" },
  segments: {
    flexDirection: "row",
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: "hidden",
  },
  stackedSegments: { flexDirection: "column" },
  segment: {
    minHeight: HEIGHT - 2,
    justifyContent: "center",
    paddingHorizontal: 4,
  },
  chosenSegment: {
    backgroundColor: colors.tint,
    borderBottomWidth: 2,
    borderTopWidth: 2,
    borderTopColor: colors.tint,
    borderColor: colors.accent,
  },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    minHeight: TOUCH,
  },
  toggleLabel: { flex: 1, paddingVertical: 12 },
  switch: Platform.select({ web: { height: 24 }, default: {} }),
}));
