import { GAP, RADIUS, themed, TOUCH } from "../theme";

export const useStyle = themed((colors) => ({
  area: { gap: 4, paddingVertical: 6 },
  atTop: { flexDirection: "column-reverse", paddingTop: 0 },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    borderRadius: RADIUS,
    backgroundColor: colors.toast,
  },
  // Undo stays under the finger from one offer to the next.
  withAction: { width: "100%" },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: GAP,
    paddingVertical: 11,
  },
  message: { color: colors.onToast },
  action: {
    minHeight: TOUCH,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingLeft: 4,
    paddingRight: GAP,
  },
  actionPressed: { opacity: 0.6 },
  actionLabel: { color: colors.toastAction },
  warning: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.danger,
    backgroundColor: colors.page,
    textAlign: "center",
  },
}));
