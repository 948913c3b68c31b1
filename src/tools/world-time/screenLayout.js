import { GAP } from "../../ui/theme";

// In a lower window, the device's row scrolls away with the others.
const LOWEST_FOR_PIN = 640;
const [NARROWEST_PANEL, NARROW_PANEL, WIDEST_PANEL] = [288, 320, 340];

/**
 * The panel stands under the list, or `isBeside` it, in a column of `width` with
 * `side` on each side. `height` is the window's.
 */
export const layoutIn = ({ width, side, height, fontScale, isBeside }) => {
  const panelWidth = isBeside
    ? Math.min(Math.max(width * 0.46, NARROWEST_PANEL), WIDEST_PANEL)
    : width;
  return {
    isPanelNarrow: panelWidth / fontScale < NARROW_PANEL,
    pinsDevice: height / fontScale >= LOWEST_FOR_PIN,
    body: { flex: 1, flexDirection: isBeside ? "row" : "column" },
    listColumn: { flex: 1 },
    list: { paddingLeft: side, paddingRight: isBeside ? GAP : side },
    panelScroller: {
      flexGrow: 0,
      ...(isBeside ? { width: panelWidth + side } : { maxHeight: "60%" }),
    },
    panel: {
      flexGrow: 1,
      justifyContent: "flex-end",
      paddingLeft: isBeside ? 0 : side,
      paddingRight: side,
      paddingTop: 4,
      paddingBottom: 8,
    },
  };
};
