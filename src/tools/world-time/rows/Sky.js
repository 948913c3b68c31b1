import Svg, { Path } from "react-native-svg";

// One path each: the icon set's sun is nine, and each is a native view in every row.
const SUN =
  "M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5";
const MOON = "M12 3a6.4 6.4 0 0 0 9 9a9 9 0 1 1-9-9z";

export const Sky = ({ isDaytime, label, size, color }) => (
  <Svg
    viewBox="0 0 24 24"
    width={size}
    height={size}
    accessibilityLabel={label}
  >
    <Path
      d={isDaytime ? SUN : MOON}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
    />
  </Svg>
);
