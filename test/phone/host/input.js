// What a user does. It goes straight to the given view, whatever lies over that.
import { uptime } from "./clock";
import { dispatch, pathTo } from "./fabric";
import { handlerOn } from "./gestures";
import { wait } from "./wait";

const SPACING = 56;

// Each view has a spot of its own in a grid, clear of the screen's edges.
const placeOf = ({ tag }) => ({
  pageX: SPACING * (1 + (tag % 5)),
  pageY: SPACING * (2 + (tag % 11)),
  locationX: 22,
  locationY: 22,
});

const touch = (view, type) => {
  const finger = {
    ...placeOf(view),
    identifier: 0,
    target: view.tag,
    timestamp: uptime(),
  };
  const touches = type === "topTouchStart" ? [finger] : [];
  dispatch(view, type, { ...finger, changedTouches: [finger], touches });
};

/** Puts a finger on a view, or presses a mouse's button there. It can then `move(x, y)` from there, `lift`, or be cancelled by the system. */
export const press = async (view, { isMouse } = {}) => {
  const { pageX, pageY } = placeOf(view);
  const pointer = handlerOn(view)?.down({ x: pageX, y: pageY, isMouse });
  touch(view, "topTouchStart");
  await wait();

  const endWith = (ending, type) => () => {
    pointer?.[ending]();
    touch(view, type);
    return wait();
  };
  return {
    move: (x, y) => (pointer.move(x, y), wait()),
    lift: endWith("up", "topTouchEnd"),
    cancel: endWith("cancel", "topTouchCancel"),
  };
};

export const tap = async (view, options) => (await press(view, options)).lift();

/** Presses the nearest view that has a gesture, around this one, and starts its pan. */
export const startPan = async (view, options) => {
  const finger = await press(
    pathTo(view.tag).reverse().find(handlerOn),
    options,
  );
  await finger.move(0, 0);
  return finger;
};

let edits = 0;

/** Leaves a text field holding `text`, as one keystroke would. */
export const type = (field, text) =>
  dispatch(field, "topChange", {
    text,
    target: field.tag,
    eventCount: ++edits,
  });

/** `phase` is "SlidingStart", "ValueChange" or "SlidingComplete". */
export const slide = (slider, phase, value) =>
  dispatch(slider, `topRNCSlider${phase}`, { value, fromUser: true });
