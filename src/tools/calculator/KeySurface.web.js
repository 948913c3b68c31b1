import { useEffect, useRef } from "react";
import { View } from "react-native";

export const KeyArea = View;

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

    const listeners = Object.entries({
      touchstart: down,
      touchend: up,
      touchcancel: up,
      mousedown: down,
      mouseup: up,
      mouseleave: up,
      click,
    });
    listeners.forEach(([type, listener]) =>
      element.addEventListener(type, listener),
    );
    return () =>
      listeners.forEach(([type, listener]) =>
        element.removeEventListener(type, listener),
      );
  }, [onDown, onUp, pressedColor]);

  return <View {...props} ref={ref} role="button" />;
};
