// Pans as Gesture Handler reports them on a phone.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, View } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { wait } from "./app";

const closest = (element, test) =>
  test(element) ? element : closest(element.parent, test);

/** Starts the pan around an element. The finger can then `move(x, y)` from there, `lift` or be cancelled. */
export const startPan = async (element) => {
  const detector = closest(element, ({ type }) => type === GestureDetector);
  const { handlerTag } = detector.props.gesture;
  const emit = (name, event) =>
    act(async () => DeviceEventEmitter.emit(name, { handlerTag, ...event }));
  const change = (oldState, state) =>
    emit("onGestureHandlerStateChange", { oldState, state });
  const endAs = async (state) => {
    await change(State.ACTIVE, state);
    await wait(400);
  };

  await change(State.UNDETERMINED, State.BEGAN);
  await change(State.BEGAN, State.ACTIVE);
  return {
    move: (translationX, translationY) =>
      emit("onGestureHandlerEvent", { translationX, translationY }),
    lift: () => endAs(State.END),
    cancel: () => endAs(State.CANCELLED),
  };
};

export const pan = async (element, x, y) => {
  const finger = await startPan(element);
  await finger.move(x, y);
  await finger.lift();
};

/**
 * Lays out the SortableList on screen, as Jest does not. `frameAt(index)` gives
 * an item's `{ x, y, width, height }`, and `height` is that of the part in sight.
 */
export const layOutList = (frameAt, height) => {
  const isCell = ({ type, props }) => type !== "View" && props.sorter;
  const cells = () => screen.UNSAFE_root.findAll(isCell, { deep: false });
  const scroller = closest(cells()[0], ({ type }) => type === ScrollView);

  View.prototype.getBoundingClientRect = function () {
    const index = cells().findIndex(
      (cell) => cell.findByType(View).instance === this,
    );
    return index < 0 ? { x: 0, y: 0 } : frameAt(index);
  };
  const last = frameAt(cells().length - 1);
  fireEvent(scroller, "contentSizeChange", 0, last.y + last.height);
  fireEvent(scroller, "layout", { nativeEvent: { layout: { height } } });
};
