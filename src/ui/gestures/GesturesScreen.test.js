import { render, screen } from "@testing-library/react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { scrub } from "../../../test/gestures";
import { ThemeProvider } from "../ThemeProvider";
import { GestureArea, Scrub, SwipeRow } from ".";

const show = (children) =>
  render(
    <ThemeProvider>
      <GestureArea>{children}</GestureArea>
    </ThemeProvider>,
  );

test("a scrub reports the finger's share of its width, and the swipe around it waits for it", async () => {
  const [onScrub, onDelete] = [jest.fn(), jest.fn()];
  show(
    <SwipeRow onDelete={onDelete}>
      <Scrub testID="strip" onScrub={onScrub} />
    </SwipeRow>,
  );
  await scrub(screen.getByTestId("strip"), 0.5, 1.2, 0.25, -0.9);
  expect(onScrub.mock.calls.flat()).toEqual([0.5, 1, 0.25, 0]);
  expect(onDelete).not.toHaveBeenCalled();

  const [swipe, strip] = screen.UNSAFE_getAllByType(GestureDetector);
  expect(strip.props.gesture.config.blocksHandlers).toEqual([
    swipe.props.gesture.handlerTag,
  ]);
});
