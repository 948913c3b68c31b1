import { RADIUS, themed, TOUCH } from "../../../ui/theme";

const TIME = { paddingHorizontal: 6, fontSize: 28, letterSpacing: -0.5 };

export const useStyle = themed((colors) => ({
  row: {
    flexDirection: "row",
    marginLeft: -12,
    marginRight: -8,
    backgroundColor: colors.page,
  },
  lit: { backgroundColor: colors.tint },
  rule: {
    position: "absolute",
    left: 12,
    right: 8,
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
  face: { paddingTop: 8, paddingBottom: 10, paddingRight: 8, gap: 2 },
  deviceFace: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  // Without a least width, a browser would not break a long word.
  label: { flexGrow: 1, flexBasis: 80, minWidth: 0, fontSize: 20 },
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
