import { themed } from "../../ui/theme";

export const useStyle = themed((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  event: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingVertical: 12,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  title: { fontSize: 18 },
  count: { marginLeft: "auto", fontSize: 24 },
}));
