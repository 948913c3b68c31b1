import { PixelRatio } from "react-native";
import { RADIUS, themed, TOUCH } from "../../../ui/theme";

/** How far a row reaches past the column, so that what it draws lines up with it. */
export const BLEED = { left: 12, right: 8 };

const scaled = (width) => width * PixelRatio.getFontScale();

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
    columnGap: 6,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    // With less room than this, the time moves to a line of its own.
    flexBasis: scaled(80),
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
  time: {
    paddingHorizontal: 6,
    fontSize: 28,
    letterSpacing: -0.5,
    textAlign: "right",
  },
  marked: {
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: colors.tint,
  },
  period: { fontSize: 14, letterSpacing: 0 },
  date: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  dateText: { flexShrink: 1, textAlign: "right" },
  stripLine: { flexDirection: "row", alignItems: "center", gap: 8 },

  // Room for "10:00 AM", "Previous day, Wed 28 May" and "Next day, Wed 28 May",
  // so that no row changes its height as the slider moves.
  roomForTime: { minWidth: Math.min(scaled(122), 244) },
  roomBehind: { flexBasis: scaled(180) },
  roomAhead: { flexBasis: scaled(154) },
}));
