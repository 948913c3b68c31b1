import { useIsFocused } from "expo-router";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useColumn } from "../frame/useColumn";
import { GAP } from "../theme";

export const DragHandle = Sortable.Handle;

const BATCH = 4;

/**
 * A scrolling list or grid of `{ id }` items that can be dragged, and that
 * scrolls when one is held at an edge. `onMove(id, index)` reports a drop.
 * The first `firstCount` items are drawn at once, and the rest soon after.
 *
 * The ref's `reveal(id)` scrolls to an item, and `inSight()` gives the first
 * and last index on screen. Both take the items to be about equally high.
 */
export const SortableList = ({
  data,
  firstCount = data.length,
  onMove,
  ref,
  ...gridProps
}) => {
  const { padding } = useColumn();
  const scroller = useAnimatedRef();
  const view = useRef({ content: 0, height: 0, top: 0 });
  const isFocused = useIsFocused();
  const [hasDragged, setHasDragged] = useState(false);
  const [count, setCount] = useState(firstCount);

  useEffect(() => {
    if (count === Infinity) return undefined;
    const timer = setTimeout(
      () => setCount(count + BATCH < data.length ? count + BATCH : Infinity),
      40,
    );
    return () => clearTimeout(timer);
  }, [count, data.length]);

  useImperativeHandle(ref, () => {
    const itemHeight = () =>
      view.current.content / Math.min(count, data.length);
    return {
      reveal: (id) => {
        const { content, height } = view.current;
        const middle =
          (data.findIndex((item) => item.id === id) + 0.5) * itemHeight();
        scroller.current.scrollTo({
          y: Math.max(Math.min(middle - height / 2, content - height), 0),
        });
      },
      inSight: () => {
        const { top, height } = view.current;
        return [top, top + height].map((y) => Math.floor(y / itemHeight()));
      },
    };
  });

  return (
    <Animated.ScrollView
      ref={scroller}
      contentContainerStyle={[padding, { paddingBottom: GAP }]}
      onLayout={({ nativeEvent }) =>
        (view.current.height = nativeEvent.layout.height)
      }
      onContentSizeChange={(width, height) => (view.current.content = height)}
      onScroll={({ nativeEvent }) =>
        (view.current.top = nativeEvent.contentOffset.y)
      }
    >
      <Sortable.Grid
        data={count < data.length ? data.slice(0, count) : data}
        scrollableRef={scroller}
        // Once this is on, the library runs a callback every frame until a first
        // drop. In a browser that is on the main thread, so it waits for a drag.
        autoScrollEnabled={isFocused && (hasDragged || Platform.OS !== "web")}
        autoScrollMaxOverscroll={0}
        enableActiveItemSnap={false}
        activationAnimationDuration={120}
        dropAnimationDuration={150}
        inactiveItemOpacity={1}
        itemsLayoutTransitionMode="reorder"
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => setHasDragged(true)}
        onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
        {...gridProps}
      />
    </Animated.ScrollView>
  );
};
