import { useImperativeHandle, useRef } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useColumn } from "./Screen";
import { GAP } from "./theme";

export const DragHandle = Sortable.Handle;

/**
 * A scrolling list or grid of `{ id }` items that can be dragged, and that
 * scrolls when one is held at an edge. `onMove(id, index)` reports a drop, and
 * the ref's `reveal(id)` scrolls an item into view.
 */
export const SortableList = ({ data, onMove, ref, ...gridProps }) => {
  const { padding } = useColumn();
  const scroller = useAnimatedRef();
  const heights = useRef({ content: 0, window: 0 });

  useImperativeHandle(ref, () => ({
    reveal: (id) => {
      const { content, window } = heights.current;
      const middle =
        (data.findIndex((item) => item.id === id) + 0.5) / data.length;
      const y = Math.min(middle * content - window / 2, content - window);
      scroller.current.scrollTo({ y: Math.max(y, 0) });
    },
  }));

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={[padding, { paddingBottom: GAP }]}
        onLayout={({ nativeEvent }) =>
          (heights.current.window = nativeEvent.layout.height)
        }
        onContentSizeChange={(width, height) =>
          (heights.current.content = height)
        }
      >
        <Sortable.Grid
          data={data}
          scrollableRef={scroller}
          autoScrollMaxOverscroll={0}
          enableActiveItemSnap={false}
          activationAnimationDuration={120}
          dropAnimationDuration={150}
          inactiveItemOpacity={1}
          onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
          {...gridProps}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
};
