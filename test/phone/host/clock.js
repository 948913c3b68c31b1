// Virtual time: the app's timers and its Date move only when a test lets time pass.
import { report } from "./errors";

const FRAME = 16;
const RealDate = Date;
const realTimeout = setTimeout;

const timers = new Map();
let elapsed = 0;
let lastId = 0;

export const realNow = RealDate.now;

/** The virtual milliseconds since the launch. */
export const uptime = () => elapsed;

/** Resolves once the engine has run every promise job. */
export const nextTask = () => new Promise((done) => realTimeout(done, 0));

export const later = (call, delay = 0, id = ++lastId) => {
  timers.set(id, { id, call, at: elapsed + delay });
  return id;
};

export const cancel = (id) => void timers.delete(id);

const every = (call, delay, id = ++lastId) =>
  later(() => (every(call, delay, id), call()), Math.max(delay, 1), id);

/** Runs the first timer that is due by `end`. If there is none, moves to `end` and returns false. */
export const runNextTimer = (end) => {
  let next;
  timers.forEach((timer) => {
    if (timer.at <= end && (!next || timer.at < next.at)) next = timer;
  });
  elapsed = Math.max(elapsed, next?.at ?? end);
  if (!next) return false;
  cancel(next.id);
  try {
    next.call();
  } catch (error) {
    report(error);
  }
  return true;
};

export const installClock = (launchedAt) => {
  const now = () => launchedAt + Math.floor(elapsed);

  function VirtualDate(...parts) {
    return parts.length > 0 ? new RealDate(...parts) : new RealDate(now());
  }
  const { prototype, parse, UTC } = RealDate;

  Object.assign(globalThis, {
    Date: Object.assign(VirtualDate, { prototype, parse, UTC, now }),
    nativePerformanceNow: uptime,
    setTimeout: (call, delay, ...rest) => later(() => call(...rest), delay),
    setInterval: (call, delay = 0) => every(call, delay),
    requestAnimationFrame: (call) => later(() => call(elapsed), FRAME),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  });
};
