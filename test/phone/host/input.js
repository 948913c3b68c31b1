// What a user does. It goes straight to the given view, whatever lies over that.
import { uptime } from "./clock";
import { dispatch } from "./fabric";
import { beginGestures, endGestures } from "./gestures";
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

export const tap = async (view) => {
  beginGestures(view, placeOf(view));
  touch(view, "topTouchStart");
  await wait();
  endGestures(view, placeOf(view));
  touch(view, "topTouchEnd");
  await wait();
};

let edits = 0;

/** Leaves a text field holding `text`, as one keystroke would. */
export const type = (field, text) => {
  dispatch(field, "topChange", {
    text,
    target: field.tag,
    eventCount: ++edits,
  });
  return wait();
};

/** `phase` is "SlidingStart", "ValueChange" or "SlidingComplete". */
export const slide = (slider, phase, value) => {
  dispatch(slider, `topRNCSlider${phase}`, { value, fromUser: true });
  return wait();
};
