import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColumn } from "../../ui/frame/useColumn";
import { TOUCH } from "../../ui/theme";
import { FOOT } from "./CalculatorScreen.style";

// On its side, a phone has the display and the pad next to each other.
const WIDE_COLUMN = 900;
const WIDE_DISPLAY_SHARE = 0.39;

const HEADER = 72;
const PAD_SHARE = 0.58;
const TALLEST_PAD = 520;
// A display lower than this has a smaller result, to make room for a toast and an offer.
const ROOMY_DISPLAY = 250;
const MAX_TEXT_SCALE = 1.3;

const padOf = (keyHeight) => 6 * keyHeight + 5 * 6;

/** How the window is shared. The pad's size hangs on nothing else, so no key ever moves. */
export const useLayout = () => {
  const { isLow: isWide } = useColumn();
  const maxWidth = isWide ? WIDE_COLUMN : undefined;
  const { width, padding, fontScale } = useColumn(maxWidth);
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - HEADER - FOOT;
  // Only a zoomed page is so narrow, and its keys are larger than they measure.
  const lowestPad = padOf(Math.min(TOUCH, Math.floor(width / 6)));
  const padHeight = Math.round(
    Math.min(Math.max(room * PAD_SHARE, lowestPad), TALLEST_PAD),
  );

  return {
    isWide,
    maxWidth,
    padding,
    padHeight,
    display: {
      width: isWide ? Math.floor(width * WIDE_DISPLAY_SHARE) : width,
      scale: Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE),
      isLow: room - (isWide ? 0 : padHeight) < ROOMY_DISPLAY,
    },
  };
};
