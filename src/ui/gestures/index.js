// The gesture and animation libraries outweigh the rest of the app, so they are
// loaded after the first screen. Each part here must be inside a GestureArea.
import { createElement } from "react";
import { LOAD_FAILED, loadOnce } from "../platform/loadOnce";
import { Banner } from "../Text";

const kit = loadOnce(() => import("./kit"));

export const preloadGestures = kit.start;

export const GESTURE_WARM_UP = [
  kit.start,
  () => kit.get()?.runReanimated(),
  () => kit.get()?.runGestureHandler(),
  () => kit.get()?.runSortables(),
];

export const GestureArea = ({ children }) => {
  const { loaded, hasFailed } = kit.useLoaded();
  if (!loaded) return hasFailed ? <Banner>{LOAD_FAILED}</Banner> : null;
  return (
    <loaded.GestureHandlerRootView>{children}</loaded.GestureHandlerRootView>
  );
};

export const SwipeRow = (props) => createElement(kit.get().SwipeRow, props);
export const SortableList = (props) =>
  createElement(kit.get().SortableList, props);
export const DragHandle = (props) => createElement(kit.get().DragHandle, props);
