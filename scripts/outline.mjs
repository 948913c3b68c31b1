// Each shape of a Lucide icon as SVG path data.

const ellipse = (cx, cy, rx, ry) =>
  `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

// Lucide fills only dots, which are smaller than the stroke. A stroked circle would leave a pinhole.
const dot = (cx, cy, r) => `M${cx - r} ${cy}l${r} ${-r} ${r} ${r} ${-r} ${r}z`;

const rect = ({ x = 0, y = 0, width, height, rx, ry }) => {
  const a = Math.min(rx ?? ry ?? 0, width / 2);
  const b = Math.min(ry ?? rx ?? 0, height / 2);
  const [across, down] = [width - 2 * a, height - 2 * b];
  const turn = (dx, dy) => (a ? `a${a} ${b} 0 0 1 ${dx} ${dy}` : "");
  return `M${Number(x) + a} ${y}h${across}${turn(a, b)}v${down}${turn(-a, b)}h${-across}${turn(-a, -b)}v${-down}${turn(a, -b)}z`;
};

const NUMBER = String.raw`-?(?:\d*\.\d+|\d+)`;
const RELATIVE_START = new RegExp(`^m ?(${NUMBER}[ ,]?${NUMBER})[ ,]?`);

// A first "m" counts from the origin, and pairs that follow it are relative lines.
const path = ({ d }) => {
  const [start, point] = d.match(RELATIVE_START) ?? [];
  if (!start) return d;
  const rest = d.slice(start.length);
  return `M${point}${/^[a-z]/i.test(rest) ? "" : "l"}${rest}`;
};

const SHAPES = {
  path,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  polyline: ({ points }) => `M${points}`,
  polygon: ({ points }) => `M${points}z`,
  circle: ({ cx, cy, r, fill }) =>
    fill ? dot(cx, cy, r) : ellipse(cx, cy, r, r),
  ellipse: ({ cx, cy, rx, ry }) => ellipse(cx, cy, rx, ry),
  rect,
};

/** One path that strokes as all the `[tag, attributes]` shapes do. */
export const outlineOf = (shapes) =>
  shapes.map(([tag, attributes]) => SHAPES[tag](attributes)).join("");
