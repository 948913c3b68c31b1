// What a finger on a key does, on a phone and in a browser alike.
import { Dimensions } from "react-native";
import { press } from "../sum/sumActions";
import { keyFeedback } from "./keyFeedback";
import { KEYS } from "./keys";

const HOLD_DELAY = 450;
const REPEAT_DELAY = 70;
// A back swipe starts this near a side, at Android's highest sensitivity.
const EDGE = 40;
// A finger that travels further was no tap.
const SLOP = 10;

const isAtEdge = (x) => x < EDGE || x > Dimensions.get("window").width - EDGE;

// The key at the edge whose finger is still down, so that it has not acted yet.
let waiting;

/**
 * The touch handlers of one key. It acts as the finger lands, except where a back
 * swipe could start: there it acts as the finger lifts, or as another one lands.
 * `x` is measured in the window, and a keyboard or a screen reader has none.
 */
export const fingerOn = (symbol) => {
  let timer;
  let startX;

  const strike = (delay) => {
    press(symbol);
    if (KEYS[symbol].repeats)
      timer = setTimeout(() => strike(REPEAT_DELAY), delay);
  };

  const act = (delay = HOLD_DELAY) => {
    waiting = undefined;
    clearTimeout(timer);
    keyFeedback();
    strike(delay);
  };

  const end = () => {
    clearTimeout(timer);
    if (waiting === act) waiting = undefined;
  };

  return {
    down: (x) => {
      waiting?.();
      if (!isAtEdge(x)) return act();
      startX = x;
      waiting = act;
      if (KEYS[symbol].repeats)
        timer = setTimeout(() => act(REPEAT_DELAY), HOLD_DELAY);
    },
    lift: (x) => {
      if (waiting === act && Math.abs(x - startX) <= SLOP) act();
      end();
    },
    /** The touch is over, whether it was lifted, slid off, or taken by the system. */
    end,
    activate: () => {
      act();
      end();
    },
  };
};
