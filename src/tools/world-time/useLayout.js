import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColumn } from "../../ui/frame/useColumn";
import { GAP } from "../../ui/theme";
import { BLEED } from "./rows/ZoneRow.style";

// In a lower window, the device's row scrolls away with the others.
const LOWEST_FOR_PIN = 640;
const [NARROWEST_PANEL, NARROW_PANEL, WIDEST_PANEL] = [288, 320, 340];
// The least heights of a row, of the panel, and of the title with the device's row.
const [ROW, PANEL, HEAD] = [70, 196, 125];

/** Where the list and the panel stand: one over the other, or side by side in a low window. */
export const useLayout = ({ maxWidth, hasPanel }) => {
  const { width, padding, isLow, fontScale } = useColumn(maxWidth);
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const side = padding.paddingHorizontal;
  const isBeside = isLow && hasPanel;
  const listHeight = height - top - bottom - HEAD - (isLow ? 0 : PANEL);
  const pinsDevice = height / fontScale >= LOWEST_FOR_PIN;

  const panelWidth = isBeside
    ? Math.min(Math.max(width * 0.46, NARROWEST_PANEL), WIDEST_PANEL)
    : width;
  return {
    rowsInSight: Math.max(Math.ceil(listHeight / ROW), 1),
    pinsDevice,
    isPanelNarrow: panelWidth / fontScale < NARROW_PANEL,
    body: { flex: 1, flexDirection: isBeside ? "row" : "column" },
    listColumn: { flex: 1 },
    list: {
      paddingLeft: side - BLEED.left,
      paddingRight: (isBeside ? GAP : side) - BLEED.right,
    },
    messages: { paddingLeft: side, paddingRight: isBeside ? GAP : side },
    panelScroller: {
      flexGrow: 0,
      ...(isBeside ? { width: panelWidth + side } : { maxHeight: "60%" }),
    },
    panel: {
      flexGrow: 1,
      justifyContent: "flex-end",
      paddingLeft: isBeside ? 0 : side,
      paddingRight: side,
      paddingTop: 2,
      paddingBottom: 4,
    },
  };
};
