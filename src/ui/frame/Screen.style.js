import { GAP, themed, TOUCH, VIOLET } from "../theme";

export const BAR_HEIGHT = 8;

export const useStyle = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { backgroundColor: VIOLET },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: 10,
  },
  lowHeader: { paddingVertical: 2 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    maxWidth: "100%",
  },
  back: { marginLeft: -10, marginRight: 2 },
  title: {
    flexShrink: 1,
    minHeight: TOUCH,
    lineHeight: TOUCH,
    fontSize: 32,
    letterSpacing: -0.8,
  },
  smallTitle: { fontSize: 24, letterSpacing: -0.5 },
  actions: { flexDirection: "row", marginLeft: "auto", marginRight: -10 },
  body: { flex: 1 },
  form: { gap: GAP, paddingBottom: GAP * 2 },
}));
