// Finding views. Screens that lie under the one in front are passed over.
import { rootViews } from "./fabric";

const inFront = ({ name, children }) =>
  name === "RNSScreenStack" ? children.slice(-1) : children;

export const findAll = (test, views = rootViews(), found = []) => {
  views.forEach((view) => {
    if (view.props.display === "none") return;
    if (test(view)) found.push(view);
    findAll(test, inFront(view), found);
  });
  return found;
};

export const textOf = (view) =>
  view.name === "RCTRawText"
    ? view.props.text
    : inFront(view).map(textOf).join("");

export const screenText = () => rootViews().map(textOf).join("");

const matches = (value, wanted) =>
  typeof wanted === "string" ? value === wanted : wanted.test(value ?? "");

/** `id` is a testID, or a pattern for one. */
export const allById = (id) =>
  findAll(({ props }) => matches(props.testID, id));

const first = ([view], description) => {
  if (!view) throw new Error(`No ${description} in: ${screenText()}`);
  return view;
};

export const byId = (id) => first(allById(id), `testID ${id}`);

export const byLabel = (label) =>
  first(
    findAll(({ props }) => matches(props.accessibilityLabel, label)),
    `label ${label}`,
  );
