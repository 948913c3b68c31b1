import { GAP, themed, VIOLET } from "../theme";

export const BAR_HEIGHT = 8;

export const useStyle = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { backgroundColor: VIOLET },
  body: { flex: 1 },
  form: { gap: GAP, paddingBottom: GAP * 2 },
}));
