import { Text } from "../../ui/Text";
import { textWidth } from "../../ui/textWidth";

const SMALLEST_SIZE = 8;

/** Numbers that break only at a space: they shrink from `size` until the widest fits the `room`. */
export const Figure = ({ text, size, room, ...props }) => {
  const widest = Math.max(...text.split(" ").map(textWidth));
  const fitting = Math.max(Math.floor(room / widest), SMALLEST_SIZE);
  return (
    <Text
      {...props}
      figures
      allowFontScaling={false}
      style={{ fontSize: Math.min(size, fitting) }}
    >
      {text}
    </Text>
  );
};
