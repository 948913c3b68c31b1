import { PixelRatio } from "react-native";
import { RADIUS, themed, TOUCH } from "../../../ui/theme";

/** How far a row reaches past the column, so that what it draws lines up with it. */
export const BLEED = { left: 12, right: 8 };

const TIME = { paddingHorizontal: 6, fontSize: 28, letterSpacing: -0.5 };

export const useStyle = themed((colors) => ({
  row: {
    flexDirection: "row",
    backgroundColor: colors.page,
  },
  lit: { backgroundColor: colors.tint },
  rule: {
    position: "absolute",
    ...BLEED,
    bottom: 0,
    height: 1,
    backgroundColor: colors.line,
  },
  margin: { width: TOUCH, alignItems: "center", justifyContent: "center" },
  grip: {
    width: 16,
    height: 8,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.quiet,
  },
  face: { paddingTop: 8, paddingBottom: 10, paddingRight: BLEED.right, gap: 2 },
  deviceFace: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    // With less room than this, the time moves to a line of its own.
    flexBasis: 80 * PixelRatio.getFontScale(),
    // Else a browser would not break a long word.
    minWidth: 0,
    fontSize: 20,
  },
  timeBox: {
    minHeight: TOUCH,
    marginVertical: -5,
    marginLeft: "auto",
    marginRight: -6,
    justifyContent: "center",
    borderRadius: RADIUS,
  },
  time: TIME,
  markedTime: {
    ...TIME,
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: colors.tint,
  },
  period: { fontSize: 14, letterSpacing: 0 },
  date: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginLeft: "auto",
    maxWidth: "100%",
  },
  dateText: { flexShrink: 1 },
}));
