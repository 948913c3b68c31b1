// The browser animates by itself. Reanimated would outweigh the rest of the app.
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

export const Glider = ({ x, y, duration, ...props }) => {
  const view = useRef(null);

  // What glides is a copy. The keyboard and a test ID find only its original.
  useLayoutEffect(() => {
    view.current.inert = true;
    for (const part of view.current.querySelectorAll("[data-testid]"))
      delete part.dataset.testid;
  }, []);

  useLayoutEffect(() => {
    const isCalm = matchMedia("(prefers-reduced-motion)").matches;
    const { transform } = getComputedStyle(view.current);
    view.current.animate(
      { transform: [transform, `translate(${x}px, ${y}px)`] },
      { duration: isCalm ? 0 : duration, easing: "ease", fill: "forwards" },
    );
  }, [x, y, duration]);

  return <View {...props} ref={view} />;
};
