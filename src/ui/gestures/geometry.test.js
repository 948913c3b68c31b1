import * as fc from "fast-check";
import { holds } from "../../../test/property";
import { moved } from "../../state/records";
import {
  indexAt,
  lifted,
  placeAimedAt,
  placesAfter,
  scrollSpeed,
  topToShow,
  wayTo,
} from "./geometry";

const stacked = (heights) => {
  let y = 0;
  return heights.map((height) => ({
    x: 0,
    y: (y += height) - height,
    width: 300,
    height,
  }));
};

const ROWS = fc.array(fc.integer({ min: 44, max: 200 }), {
  minLength: 1,
  maxLength: 30,
});
const TALL_VIEW = { top: 0, height: 9000, contentHeight: 9000 };

test("rows of any heights make way without a gap or an overlap", () =>
  holds([ROWS, fc.nat(), fc.nat()], (heights, a, b) => {
    const [from, to] = [a % heights.length, b % heights.length];
    const places = placesAfter(stacked(heights), from, to);
    expect(moved(places, from, to).map(({ y }) => y)).toEqual(
      stacked(moved(heights, from, to)).map(({ y }) => y),
    );
  }));

test("a row held where it would stand is aimed at that position", () =>
  holds([ROWS, fc.nat(), fc.nat()], (heights, a, b) => {
    const [from, to] = [a % heights.length, b % heights.length];
    const frames = stacked(heights);
    const y = stacked(moved(heights, from, to))[to].y - frames[from].y;
    const drag = lifted(frames, from, TALL_VIEW);
    expect(placeAimedAt(drag, { x: 40, y }, TALL_VIEW)).toBe(to);
    expect(wayTo(drag, to, TALL_VIEW)).toEqual({ x: 0, y });
  }));

test("a revealed row is whole in sight, wherever the list stood", () =>
  holds([ROWS, fc.nat(), fc.nat(6000)], (heights, index, top) => {
    const frames = stacked(heights);
    const { y, height } = frames[index % frames.length];
    const contentHeight = frames.at(-1).y + frames.at(-1).height;
    const shown = topToShow({ y, height }, { top, height: 300, contentHeight });
    expect(y).toBeGreaterThanOrEqual(shown);
    expect(y + height).toBeLessThanOrEqual(shown + 300);
  }));

test("a hold lifts the item under it, or the nearest one", () => {
  const frames = stacked([200, 50, 50]);
  const lifts = [0, 199, 201, 900].map((y) => indexAt(frames, { x: 5, y }));
  expect(lifts).toEqual([0, 0, 1, 2]);
});

test("a row at the edge scrolls the list only once it is pushed that way", () => {
  const view = { top: 0, height: 300, contentHeight: 900 };
  const drag = lifted(stacked([250, 80, 570]), 1, view);
  const speedAfter = (y) => scrollSpeed(drag, { x: 0, y }, view);
  expect([0, -20].map(speedAfter)).toEqual([0, 0]);
  expect(speedAfter(20)).toBeGreaterThan(0);
  expect(speedAfter(-260)).toBeLessThan(0);
});
