import { RADIUS, themed, TOUCH } from "../../ui/theme";

export const useStyle = themed((colors) => ({
  here: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    paddingBottom: 6,
  },
  hereText: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    overflow: "hidden",
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
  panel: {
    marginTop: 4,
    marginBottom: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
  lowPanel: { flexDirection: "row", alignItems: "center", gap: 8 },
  comparing: { borderColor: colors.accent },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingTop: 6,
  },
  lowControls: { paddingBottom: 6 },
  time: { flexGrow: 1, textAlign: "center" },
  slider: { flexGrow: 1, height: TOUCH, touchAction: "none" },
}));
