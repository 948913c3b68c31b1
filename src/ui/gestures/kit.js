export { GestureHandlerRootView } from "react-native-gesture-handler";
export { DragHandle, SortableList } from "./SortableList";
export { SwipeRow } from "./SwipeRow";
