// The native side of Gesture Handler 2.32's pan, with the faults of each platform.
// A pan starts at its first move, unless its `minDist` is out of reach.
import { emit } from "./runtime";
import { standIn } from "./standIns";

const [UNDETERMINED, FAILED, BEGAN, CANCELLED, ACTIVE, END] = [
  0, 1, 2, 3, 4, 5,
];
const [TOUCHES_DOWN, TOUCHES_UP, TOUCHES_CANCELLED] = [1, 3, 4];
const [TOUCH, MOUSE] = [0, 2];
const WORKLET = 1;
const UI_RUNTIME = 2;

const handlers = new Map();
const tagsByView = new Map();
let isAndroid;

export const installGestures = (platform) => {
  isAndroid = platform === "android";
};

/** Only on the UI thread may a callback set its gesture's state. Returns the state that `call` asks for. */
const asOnUiThread = (call) => {
  const kind = globalThis.__RUNTIME_KIND;
  let asked;
  globalThis.__RUNTIME_KIND = UI_RUNTIME;
  globalThis._setGestureState = (tag, state) => (asked = state);
  call();
  globalThis.__RUNTIME_KIND = kind;
  return asked;
};

const createHandler = (handlerTag, config) => {
  const touches = new Map();
  const way = { translationX: 0, translationY: 0 };
  let state = UNDETERMINED;

  const changeTo = (next) => {
    const event = { handlerTag, oldState: state, state: next, x: 1, y: 1 };
    state = [BEGAN, ACTIVE].includes(next) ? next : UNDETERMINED;
    emit("onGestureHandlerStateChange", { ...event, ...way });
  };
  const begin = () => state === UNDETERMINED && changeTo(BEGAN);

  const down = ({ x, y, isMouse }) => {
    let id = 0;
    while (touches.has(id)) id++;
    const touch = { id, x: 1, y: 1, absoluteX: x, absoluteY: y };
    // Android's handler passes over a mouse's down and up, but still reports them as touches.
    const isPassedOver = isMouse && isAndroid;

    const report = (eventType, changedTouches = [touch]) =>
      config.needsPointerData &&
      emit("onGestureHandlerEvent", {
        handlerTag,
        state,
        eventType,
        changedTouches,
        numberOfTouches: touches.size,
        pointerType: isMouse ? MOUSE : TOUCH,
      });

    touches.set(id, touch);
    if (isAndroid && !isPassedOver) begin();
    report(TOUCHES_DOWN);
    if (!isAndroid) begin();

    return {
      move: (translationX, translationY) => {
        begin();
        if (config.minDist > Math.hypot(translationX, translationY)) return;
        if (state === BEGAN) changeTo(ACTIVE);
        Object.assign(way, { translationX, translationY });
        emit("onGestureHandlerEvent", { handlerTag, state, ...way });
      },
      up: () => {
        touches.delete(id);
        const asked = config.isWorklet
          ? asOnUiThread(() => report(TOUCHES_UP))
          : void report(TOUCHES_UP);
        if (asked) changeTo(asked);
        else if (touches.size === 0 && !isPassedOver)
          changeTo(state === ACTIVE ? END : FAILED);
      },
      cancel: () => {
        const all = [...touches.values()];
        touches.clear();
        report(TOUCHES_CANCELLED, all);
        if (isAndroid || !config.needsPointerData) return changeTo(CANCELLED);
        // iOS 26 forgets the last state with the touches, and so begins again and never ends.
        state = UNDETERMINED;
        changeTo(BEGAN);
        state = UNDETERMINED;
      },
    };
  };

  return { config, down };
};

export const gestureHandler = standIn({
  install: () => true,
  createGestureHandler: (kind, tag, config) =>
    handlers.set(tag, createHandler(tag, { ...config })),
  updateGestureHandler: (tag, config) =>
    Object.assign(handlers.get(tag).config, config),
  dropGestureHandler: (tag) => handlers.delete(tag),
  attachGestureHandler: (tag, viewTag, actionType) => {
    handlers.get(tag).config.isWorklet = actionType === WORKLET;
    tagsByView.set(viewTag, tag);
  },
});

export const handlerOn = (view) => handlers.get(tagsByView.get(view.tag));
