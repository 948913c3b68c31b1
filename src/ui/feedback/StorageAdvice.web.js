import { useColumn } from "../frame/useColumn";
import { Note } from "../Text";
import { themed } from "../theme";

const useStyle = themed((colors) => ({
  advice: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.line },
}));

const { userAgent, maxTouchPoints, standalone } = navigator;

// Every browser on an iPhone is Safari within, and an iPad calls itself a Mac.
const isSafari = /Safari/.test(userAgent) && !/Chrom|Android/.test(userAgent);
const isTab = !standalone && !matchMedia("(display-mode: standalone)").matches;
const browser = /CriOS|FxiOS|EdgiOS/.test(userAgent)
  ? "This browser"
  : "Safari";
const place =
  /Macintosh/.test(userAgent) && !maxTouchPoints ? "Dock" : "Home Screen";

/** Says, in a Safari tab only, how to keep what is saved. It belongs where there is something to lose. */
export const StorageAdvice = () => {
  const style = useStyle();
  const { padding, isLow } = useColumn();
  if (!isSafari || !isTab || isLow) return null;
  return (
    <Note testID="storage-advice" style={[padding, style.advice]}>
      {`${browser} may erase this after 7 days away. Add to ${place} for a separate history that stays.`}
    </Note>
  );
};
