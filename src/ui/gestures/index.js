export { GestureArea } from "./Pan";
export { Scrub } from "./Scrub";
export { DragHandle, SortableList } from "./SortableList";
export { SwipeRow } from "./SwipeRow";
