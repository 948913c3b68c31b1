// Tells new views what a phone would once they are mounted. The sizes are made
// up, so that a list has ten rows in sight and many more below them.
import { later } from "./clock";
import { SAFE_AREA, SCREEN } from "./device";
import { dispatch, rootViews, takeNewViews } from "./fabric";

const ROW = 70;
const WIDTH = Math.floor(SCREEN.width * 0.9);
const TRANSITION_TIME = 350;

const scrolls = (view) => view?.name.endsWith("ScrollView");

const heightOf = (view, parent) => {
  if (scrolls(view)) return 10 * ROW;
  if (scrolls(parent)) return 200 * ROW;
  // The calculator fills this with as many recent results as there is room for.
  return view.props.testID === "tape" ? 150 : ROW;
};

const layOut = (tags, views, parent) =>
  views.forEach((view, index) => {
    if (tags.has(view.tag)) {
      const height = heightOf(view, parent);
      const layout = { x: 0, y: index * ROW, width: WIDTH, height };
      dispatch(view, "topLayout", { layout });
    }
    layOut(tags, view.children, view);
  });

/** Returns whether there were any. */
export const mountNewViews = () => {
  const views = takeNewViews();
  const unmeasured = new Set();
  views.forEach((view) => {
    if (view.props.onLayout) unmeasured.add(view.tag);
    if (view.name === "RNCSafeAreaProvider")
      dispatch(view, "topInsetsChange", SAFE_AREA);
    if (view.name === "RNSScreen")
      later(() => dispatch(view, "topAppear"), TRANSITION_TIME);
  });
  if (unmeasured.size > 0) layOut(unmeasured, rootViews());
  return views.length > 0;
};
