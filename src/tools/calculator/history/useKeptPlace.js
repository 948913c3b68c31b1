import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { getPlace, keepPlace } from "./bookmark";
import { resumeAt, USUAL_HEIGHT } from "./rowOffsets";

// The least that the title and the search box take.
const ABOVE_LIST = 140;

/**
 * Opens a list of `entries` where the user left it, without drawing the rows
 * above. It gives the `listProps`, `measure(index, height)` for each row to
 * report to, and `toTop()`.
 */
export const useKeptPlace = (entries) => {
  const { height } = useWindowDimensions();
  const screenful = Math.ceil((height - ABOVE_LIST) / USUAL_HEIGHT);
  const ref = useRef(null);
  const [{ rows, index, y }] = useState(() => resumeAt(getPlace(), entries));
  const [isResuming, setIsResuming] = useState(y > 0);
  const [isAtNewSearch, setIsAtNewSearch] = useState(false);
  // With an initial index, a list draws nothing above it until it has been
  // scrolled, so only one that must scroll is given one, and only until then.
  const first = isResuming && index >= screenful ? index : 0;

  const scrollTo = (offset) =>
    ref.current.scrollToOffset({ offset, animated: false });

  const onScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    // A browser may report once more when the list has gone.
    if (layoutMeasurement.height === 0) return;
    const top = rows.indexAt(contentOffset.y);
    const into = contentOffset.y - rows.offsetOf(top);
    const place = {
      id: entries[top]?.id,
      index: top,
      into,
      heights: rows.heights,
    };
    keepPlace(contentOffset.y > 0 ? place : undefined);
    setIsResuming(false);
    if (contentOffset.y > 0) setIsAtNewSearch(false);
  };

  return {
    measure: rows.measure,
    toTop: () => {
      if (getPlace()) scrollTo(0);
      keepPlace(undefined);
      setIsResuming(false);
      setIsAtNewSearch(true);
    },
    listProps: {
      ref,
      getItemLayout: rows.layoutOf,
      initialScrollIndex: Math.min(first, Math.max(entries.length - 1, 0)),
      initialNumToRender: screenful,
      // A keystroke redraws only the rows in sight. Scrolling draws ahead again.
      windowSize: isAtNewSearch ? 1 : 3,
      onContentSizeChange: () => isResuming && scrollTo(y),
      onScroll,
    },
  };
};
