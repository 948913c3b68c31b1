export { GestureHandlerRootView } from "react-native-gesture-handler";
export { DragHandle, SortableList } from "./SortableList";
export { SwipeRow } from "./SwipeRow";

// Imports run when they are first used. These run a library ahead of that.
export const runReanimated = () => require("react-native-reanimated");
export const runGestureHandler = () =>
  require("react-native-gesture-handler").GestureDetector;
export const runSortables = () => require("react-native-sortables");
