// The geometry of a drag in a list of rows of any height, or a grid of equal tiles.
// A frame is `{ x, y, width, height }` within the scrolling content, and a view
// is the part in sight: `{ top, height, contentHeight }`.
import { moved } from "../../state/records";

const EDGE = 16;
const INTENT = 8;
// Points a second, for each point that the held item is past the edge.
const SCROLL_RATE = 12;

const clamp = (value, least, most) => Math.max(Math.min(value, most), least);

/** The nearest offset that the view can scroll to. */
export const reachable = (top, view) =>
  clamp(top, 0, view.contentHeight - view.height);

/** The nearest offset at which a frame is whole in the view, or at least its top is. */
export const topToShow = ({ y, height }, view) =>
  reachable(
    Math.min(Math.max(view.top, y + height + EDGE - view.height), y),
    view,
  );

const indexOfLeast = (values) => values.indexOf(Math.min(...values));

/** The item nearest to a point, which counts from the first item's corner. */
export const indexAt = (frames, point) =>
  indexOfLeast(
    frames.map(({ x, y, width, height }) => {
      const [left, top] = [x - frames[0].x, y - frames[0].y];
      return Math.hypot(
        point.x - clamp(point.x, left, left + width),
        point.y - clamp(point.y, top, top + height),
      );
    }),
  );

/** Where each item stands once the one at `from` has moved to `to`. */
export const placesAfter = (frames, from, to) => {
  const places = [];
  let growth = 0;
  moved([...frames.keys()], from, to).forEach((index, slot) => {
    places[index] = { x: frames[slot].x, y: frames[slot].y + growth };
    growth += frames[index].height - frames[slot].height;
  });
  return places;
};

/** The drag of the item at `from`. Its `origin` and `shift` are within the view. */
export const lifted = (frames, from, view) => ({
  frames,
  from,
  to: from,
  passed: [from, from],
  origin: { ...frames[from], y: frames[from].y - view.top },
  way: { x: 0, y: 0 },
  shift: { x: 0, y: 0 },
});

/** The drag once the finger has gone its `way`, or the view or the frames have changed. */
export const aimed = (drag, view) => {
  const { frames, from, origin, passed, way } = drag;
  const columns = frames.map((frame) => frame.x);
  const half = origin.height / 2;
  const x = clamp(origin.x + way.x, Math.min(...columns), Math.max(...columns));
  // A drag can begin before the view has told its height.
  const bottom = view.height || Infinity;
  const y = clamp(
    origin.y + way.y,
    Math.min(-half, origin.y),
    Math.max(bottom - half, origin.y),
  );
  const distances = frames.map((frame, slot) => {
    const drop = slot > from ? frame.height - origin.height : 0;
    return Math.hypot(frame.x - x, frame.y + drop - view.top - y);
  });
  const to = indexOfLeast(distances);
  return {
    ...drag,
    to,
    passed: [Math.min(passed[0], to), Math.max(passed[1], to)],
    shift: { x: x - origin.x, y: y - origin.y },
  };
};

/** The drag as the item settles at `to`. */
export const landed = (drag, to, view) => {
  const { x, y } = placesAfter(drag.frames, drag.from, to)[drag.from];
  return {
    ...drag,
    to,
    isLanding: true,
    shift: { x: x - drag.origin.x, y: y - view.top - drag.origin.y },
  };
};

/** How fast to scroll, in points a second. An item that was only lifted at an edge does not ask for it. */
export const scrollSpeed = ({ origin, shift, way }, view) => {
  const top = origin.y + shift.y;
  const bottom = top + origin.height;
  if (way.y < -INTENT) return Math.min(top - EDGE, 0) * SCROLL_RATE;
  if (way.y > INTENT)
    return Math.max(bottom - view.height + EDGE, 0) * SCROLL_RATE;
  return 0;
};
