import { useEffect, useRef } from "react";
import { View } from "react-native";
import { listen } from "../../../ui/platform/listen";

const POINTER_EVENTS = [
  "pointerover",
  "pointerdown",
  "gotpointercapture",
  "pointerup",
  "lostpointercapture",
  "pointerout",
];

/** The keys use no pointer events, and React would walk the whole tree for each. */
export const KeyArea = (props) => {
  const ref = useRef(null);

  useEffect(() => {
    const area = ref.current;
    const stop = (event) =>
      area.contains(event.target) && event.stopPropagation();
    return listen(
      window,
      Object.fromEntries(POINTER_EVENTS.map((type) => [type, stop])),
      true,
    );
  }, []);

  return <View {...props} ref={ref} />;
};

/** Listens on the element itself, so that a press costs no render and every finger counts. */
export const KeySurface = ({ onDown, onUp, pressedColor, ...props }) => {
  const ref = useRef(null);

  useEffect(() => {
    const element = ref.current;
    let awaitsClick = false;

    // Cancelling a touch spares the mouse events that would follow it, and
    // cancelling a mouse press keeps the focus off the key.
    const down = (event) => {
      event.preventDefault();
      event.stopPropagation();
      if (event.button > 0) return;
      awaitsClick = event.type === "mousedown";
      element.style.backgroundColor = pressedColor;
      onDown();
    };
    const up = (event) => {
      if (event.type === "mouseleave") awaitsClick = false;
      if (event.type === "touchend") event.stopPropagation();
      element.style.backgroundColor = "";
      onUp();
    };
    // A click with no press before it comes from a keyboard or a screen reader.
    const click = () => {
      if (!awaitsClick) onDown();
      onUp();
      awaitsClick = false;
    };

    return listen(element, {
      touchstart: down,
      touchend: up,
      touchcancel: up,
      mousedown: down,
      mouseup: up,
      mouseleave: up,
      click,
    });
  }, [onDown, onUp, pressedColor]);

  return <View {...props} ref={ref} role="button" />;
};
