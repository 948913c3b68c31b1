import { useIsFocused } from "expo-router";
import {
  createContext,
  memo,
  startTransition,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useColumn } from "../frame/useColumn";
import { GAP } from "../theme";
import { hasCopy, HeldCopy, PassedCopies } from "./Copies";
import { GestureArea, Pan } from "./Pan";
import { createSorter } from "./sorter";

// A phone slides a new screen in, and mounting rows meanwhile would make it stutter.
const OPENING_TIME = Platform.OS === "web" ? 0 : 350;

const style = StyleSheet.create({
  // The held item is drawn over whatever follows the list.
  area: { flex: 1, zIndex: 1 },
  // A browser would otherwise scroll after a row that changes its place.
  content: { paddingBottom: GAP, overflowAnchor: "none" },
  copied: { opacity: 0 },
});

const PanContext = createContext(null);

/** The view that an item is dragged by, at once. In a copy it is only a view. */
export const DragHandle = (props) => {
  const pan = use(PanContext);
  return pan ? <Pan {...props} {...pan} /> : <View {...props} />;
};

const Cell = memo(function Cell({ item, renderItem, sorter }) {
  const { id } = item;
  const isCopied = useStore(sorter.store, (drag) => hasCopy(drag, id));
  const [{ ref, pan }] = useState(() => ({
    ref: sorter.cellRef(id),
    pan: sorter.handlePan(id),
  }));
  const drawn = useMemo(() => renderItem({ item }), [renderItem, item]);
  return (
    <View ref={ref} collapsable={false} style={isCopied && style.copied}>
      <PanContext value={pan}>{drawn}</PanContext>
    </View>
  );
});

/** How many items to draw: `firstCount` while the screen opens, and then all, for good. */
const useDrawnCount = (firstCount = Infinity, needsAll) => {
  const [count, setCount] = useState(firstCount);
  if (needsAll && count !== Infinity) setCount(Infinity);

  useEffect(() => {
    if (count === Infinity) return undefined;
    const timer = setTimeout(
      () => startTransition(() => setCount(Infinity)),
      OPENING_TIME,
    );
    return () => clearTimeout(timer);
  }, [count]);

  return count;
};

/**
 * A scrolling list of `{ id }` items, which are dragged by a DragHandle in each,
 * or else after a hold of `holdTime`. `onLift(id)` and `onMove(id, index)` report
 * a drag's start and its drop. The item `revealId` is kept in sight. The first
 * `firstCount` items are drawn at once, and the rest when the screen has opened.
 * `itemsStyle` can make it a grid, and `contentStyle` replaces the column's padding.
 */
export const SortableList = ({
  data,
  renderItem,
  firstCount,
  revealId,
  holdTime,
  onLift,
  onMove,
  header,
  footer,
  contentStyle,
  itemsStyle,
}) => {
  const { padding } = useColumn();
  const isFocused = useIsFocused();
  const [sorter] = useState(createSorter);
  const items = data.slice(0, useDrawnCount(firstCount, Boolean(revealId)));
  const order = data.map(({ id }) => id).join();

  useLayoutEffect(() => sorter.describe({ items, revealId, onLift, onMove }));
  // A drag does not outlive the order that it began in, nor its screen.
  useLayoutEffect(() => sorter.cancel, [sorter, order, isFocused]);
  useEffect(
    () => sorter.reveal(revealId),
    [sorter, revealId, order, isFocused],
  );

  const cells = items.map((item) => (
    <Cell key={item.id} item={item} renderItem={renderItem} sorter={sorter} />
  ));

  return (
    <GestureArea style={style.area}>
      <ScrollView {...sorter.scrollerProps} scrollEventThrottle={16}>
        <View
          {...sorter.contentProps}
          collapsable={false}
          style={[style.content, contentStyle ?? padding]}
        >
          {header}
          {holdTime ? (
            <Pan {...sorter.holdPan} holdTime={holdTime} style={itemsStyle}>
              {cells}
            </Pan>
          ) : (
            <View style={itemsStyle}>{cells}</View>
          )}
          {footer}
          <PassedCopies store={sorter.store} renderItem={renderItem} />
        </View>
      </ScrollView>
      <HeldCopy
        isOutlined={!holdTime}
        store={sorter.store}
        renderItem={renderItem}
      />
    </GestureArea>
  );
};
