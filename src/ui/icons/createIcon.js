import { Path, Svg } from "./svg";

/** A line icon, from its outline on a grid of 24. One path is fewer views than a shape each. */
export const createIcon = (outline) =>
  function Icon({ color, size = 24, strokeWidth = 2, ...props }) {
    return (
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 24 24"
        {...props}
      >
        <Path
          d={outline}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
