import { Text } from "../../ui/Text";
import { fitSize, textWidth } from "../../ui/textWidth";

/** Numbers that break only at a space: they shrink from `size` until the widest fits the `room`. */
export const Figure = ({ text, size, room, ...props }) => {
  const widest = Math.max(...text.split(" ").map(textWidth));
  return (
    <Text
      {...props}
      figures
      allowFontScaling={false}
      style={{ fontSize: fitSize(widest, room, size) }}
    >
      {text}
    </Text>
  );
};
