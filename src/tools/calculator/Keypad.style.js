import { RADIUS, themed } from "../../ui/theme";

const MARGIN = 3;

export const useStyle = themed((colors) => ({
  pad: { flex: 1, margin: -MARGIN },
  row: { flex: 1, flexDirection: "row" },
  key: {
    flex: 1,
    margin: MARGIN,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    cursor: "pointer",
  },
  figure: { borderWidth: 1, borderColor: colors.line },
  operator: { backgroundColor: colors.tint },
  equals: { backgroundColor: colors.accent },
  label: { fontSize: 28, userSelect: "none" },
  operatorLabel: { color: colors.accent },
  equalsLabel: { color: colors.onAccent },
}));
