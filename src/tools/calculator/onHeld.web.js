import { listen } from "../../ui/platform/listen";

/** A browser ends a short hold with a click on whatever is then under the finger. */
export const onHeld = (open) => () => {
  const lift = (event) => {
    if (event.type === "touchend" && event.cancelable) event.preventDefault();
    stop();
  };
  const stop = listen(
    window,
    { touchend: lift, touchcancel: lift, mouseup: lift, keyup: lift },
    true,
  );
  open();
};
