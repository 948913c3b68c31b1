// The native side of react-native-gesture-handler, for a finger that does not move.
import { emit } from "./runtime";
import { standIn } from "./standIns";

const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5];

const kinds = new Map();
const handlersByView = new Map();

export const gestureHandler = standIn({
  install: () => true,
  createGestureHandler: (kind, handler) => kinds.set(handler, kind),
  dropGestureHandler: (handler) => kinds.delete(handler),
  attachGestureHandler: (handler, tag) =>
    handlersByView.set(tag, new Set(handlersByView.get(tag)).add(handler)),
});

const changeStates = (view, place, statesOf) =>
  handlersByView.get(view.tag)?.forEach((handlerTag) => {
    if (!kinds.has(handlerTag)) return;
    statesOf(kinds.get(handlerTag)).reduce((oldState, state) => {
      emit("onGestureHandlerStateChange", {
        handlerTag,
        oldState,
        state,
        numberOfPointers: 1,
        x: place.locationX,
        y: place.locationY,
        absoluteX: place.pageX,
        absoluteY: place.pageY,
      });
      return state;
    });
  });

export const beginGestures = (view, place) =>
  changeStates(view, place, () => [UNDETERMINED, BEGAN]);

export const endGestures = (view, place) =>
  changeStates(view, place, (kind) =>
    kind === "TapGestureHandler" ? [BEGAN, ACTIVE, END] : [BEGAN, FAILED],
  );
