import { themed } from "../../../ui/theme";

export const useStyle = themed((colors) => ({
  day: { paddingTop: 14 },
  entry: { borderBottomWidth: 1, borderColor: colors.line },
  main: { paddingVertical: 10, paddingRight: 4 },
  answer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
  },
  result: { fontSize: 24, maxWidth: "100%" },
  time: { marginLeft: "auto" },
}));
