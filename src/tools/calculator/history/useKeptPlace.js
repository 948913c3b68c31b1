import { useLayoutEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { getPlace, keepPlace } from "./bookmark";
import { resumeAt, rowOffsetsOf, USUAL_HEIGHT } from "./rowOffsets";

// The least that the title and the search box take.
const ABOVE_LIST = 140;

/**
 * The props that open a list of `entries` where the user left it, without
 * drawing the rows above. Another `query` starts at the top.
 */
export const useKeptPlace = (entries, query) => {
  const { height } = useWindowDimensions();
  const screenful = Math.ceil((height - ABOVE_LIST) / USUAL_HEIGHT);
  const ref = useRef(null);
  const rows = rowOffsetsOf(entries);
  const [{ index, y }] = useState(() => resumeAt(getPlace(), entries));
  const [openedWith] = useState(query);
  const [isResuming, setIsResuming] = useState(y > 0);
  // With an initial index, a list draws nothing above it until it has been
  // scrolled, so only one that must scroll is given one, and only until then.
  const first = isResuming && index >= screenful ? index : 0;

  const onScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    // A browser may report once more when the list has gone.
    if (layoutMeasurement.height === 0) return;
    keepPlace(
      contentOffset.y > 0 ? { entries, y: contentOffset.y } : undefined,
    );
    setIsResuming(false);
  };

  if (query !== openedWith && isResuming) setIsResuming(false);

  const shownQuery = useRef(query);
  useLayoutEffect(() => {
    if (shownQuery.current === query) return;
    shownQuery.current = query;
    ref.current.scrollToOffset({ offset: 0, animated: false });
    keepPlace(undefined);
  }, [query]);

  return {
    ref,
    getItemLayout: rows.layoutOf,
    initialScrollIndex: Math.min(first, Math.max(entries.length - 1, 0)),
    initialNumToRender: screenful,
    windowSize: 3,
    onContentSizeChange: () =>
      isResuming && ref.current.scrollToOffset({ offset: y, animated: false }),
    onScroll,
  };
};
