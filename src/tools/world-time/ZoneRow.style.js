import { themed, TOUCH } from "../../ui/theme";

export const useStyle = themed((colors) => ({
  row: {
    flexDirection: "row",
    marginLeft: -12,
    marginRight: -8,
    backgroundColor: colors.page,
  },
  rule: {
    position: "absolute",
    left: 12,
    right: 8,
    bottom: 0,
    height: 1,
    backgroundColor: colors.line,
  },
  handle: { flexDirection: "row" },
  // Without touchAction a browser would scroll the list from the handle.
  grip: {
    width: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    touchAction: "none",
    cursor: "pointer",
  },
  face: { paddingVertical: 10, paddingRight: 8, gap: 2 },
  // A sleeping row shows an old time, so it is not drawn.
  asleep: { opacity: 0, visibility: "hidden" },
  lit: { backgroundColor: colors.tint },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 100, fontSize: 20 },
  soleLabel: { fontSize: 20 },
  time: { marginLeft: "auto", fontSize: 28, letterSpacing: -0.5 },
  period: { fontSize: 14, letterSpacing: 0 },
  date: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginLeft: "auto",
    maxWidth: "100%",
  },
}));
