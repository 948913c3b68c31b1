// metro.config.js puts this in the place of Lucide's createLucideIcon.
import { memo } from "react";
import { outlineOf } from "./outline";
import { Path, Svg } from "./svg";

const createIcon = ({ node }) => {
  const outline = outlineOf(node);

  return memo(function Icon({ color, size = 24, strokeWidth = 2, ...props }) {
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
  });
};

export default createIcon;
