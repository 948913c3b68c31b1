import { createStore } from "zustand";
import {
  aimed,
  indexAt,
  landed,
  lifted,
  reachable,
  scrollSpeed,
  topToShow,
} from "./sorting";

export const GLIDE_TIME = 150;

/**
 * What a SortableList does between renders: it measures the items, scrolls,
 * and keeps the drag in `store`, which holds null while there is none.
 */
export const createSorter = () => {
  const store = createStore(() => null);
  const view = { top: 0, height: 0, contentHeight: 0 };
  const cells = new Map();
  let scroller, content, list, frameRequest, landing, owedId;
  let dragCount = 0;

  const publish = (drag) => store.setState(drag, true);
  const heldDrag = () =>
    store.getState()?.isLanding ? null : store.getState();

  const frameOf = (id) => {
    const corner = content.getBoundingClientRect();
    const { x, y, width, height } = cells.get(id).getBoundingClientRect();
    return { x: x - corner.x, y: y - corner.y, width, height };
  };
  const measure = () => ({
    items: list.items,
    frames: list.items.map(({ id }) => frameOf(id)),
  });

  const aim = (change) =>
    heldDrag() && publish(aimed({ ...heldDrag(), ...change }, view));

  // A phone reports a scroll a few frames late, so this counts its own way.
  const scrollAtEdges = (top, lastTime) => {
    frameRequest = requestAnimationFrame((time) => {
      const speed = scrollSpeed(heldDrag(), view);
      if (speed === 0) return scrollAtEdges(undefined, time);
      const seconds = Math.min(time - (lastTime ?? time), 50) / 1000;
      const y = reachable((top ?? view.top) + speed * seconds, view);
      scroller.scrollTo({ y, animated: false });
      return scrollAtEdges(y, time);
    });
  };

  const release = (isDropped) => {
    const drag = heldDrag();
    if (!drag) return;
    const to = isDropped ? drag.to : drag.from;
    cancelAnimationFrame(frameRequest);
    publish(landed(drag, to, view));
    landing = setTimeout(() => publish(null), GLIDE_TIME);
    if (to !== drag.from) list.onMove(drag.items[drag.from].id, to);
  };

  // On a slow device the sizes can come after the request has ended. It is owed until they do.
  const reveal = (askedId) => {
    const id = (owedId = askedId ?? owedId);
    if (heldDrag() || view.height === 0 || !cells.has(id)) return;
    scroller.scrollTo({ y: topToShow(frameOf(id), view), animated: false });
    const { height } = content.getBoundingClientRect();
    if (Math.abs(height - view.contentHeight) < 2) owedId = undefined;
  };

  const resize = (change) => {
    Object.assign(view, change);
    if (heldDrag()) aim(measure());
    else reveal(list.revealId);
  };

  /** The handlers of a Pan that lifts the item which `pick` finds. While one item is held, other pans are deaf. */
  const panOf = (pick) => {
    let number;
    const isOwn = () => heldDrag() && heldDrag().number === number;
    return {
      onStart: (point) => {
        if (heldDrag()) return;
        const { items, frames } = measure();
        const from = pick({ items, frames }, point);
        number = ++dragCount;
        owedId = undefined;
        clearTimeout(landing);
        publish({ number, items, ...lifted(frames, from, view) });
        scrollAtEdges();
        list.onLift?.(items[from].id);
      },
      onMove: (way) => isOwn() && aim({ way }),
      onEnd: (isLifted) => isOwn() && release(isLifted),
    };
  };

  return {
    store,
    reveal,
    cancel: () => release(false),
    /** Takes `{ items, revealId, onLift, onMove }` after each render. */
    describe: (latest) => void (list = latest),

    scrollerProps: {
      ref: (node) => void (scroller = node),
      onLayout: ({ nativeEvent }) =>
        resize({ height: nativeEvent.layout.height }),
      onContentSizeChange: (width, contentHeight) => resize({ contentHeight }),
      onScroll: ({ nativeEvent }) => {
        view.top = nativeEvent.contentOffset.y;
        aim();
      },
    },
    contentProps: { ref: (node) => void (content = node) },
    cellRef: (id) => (node) =>
      void (node ? cells.set(id, node) : cells.delete(id)),

    handlePan: (id) =>
      panOf(({ items }) => items.findIndex((item) => item.id === id)),
    holdPan: panOf(({ frames }, point) => indexAt(frames, point)),
  };
};
