import { Note } from "../Text";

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
export const StorageAdvice = ({ style }) =>
  isSafari &&
  isTab && (
    <Note testID="storage-advice" style={style}>
      {`${browser} may erase this after 7 days away. Share › Add to ${place} keeps a new, separate history.`}
    </Note>
  );
