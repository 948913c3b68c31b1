import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useImperativeHandle, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useColors } from "../../../ui/theme";
import { useStyle } from "./Display.style";

const SLACK = 3;

/**
 * A line of figures that scrolls. An arrow marks each side that has more, so
 * that part of a number is not taken for all of it. The ref's `reveal(x)`
 * scrolls a point into view, and `contentWidth()` is the measured width.
 */
export const SideScroller = ({ width, ref, children, ...props }) => {
  const style = useStyle();
  const colors = useColors();
  const scroller = useRef(null);
  const extent = useRef({ x: 0, content: 0 });
  const [hasMoreLeft, setHasMoreLeft] = useState(false);
  const [hasMoreRight, setHasMoreRight] = useState(false);

  const note = (change) => {
    const { x, content } = Object.assign(extent.current, change);
    setHasMoreLeft(content > width + SLACK && x > SLACK);
    setHasMoreRight(content - x > width + SLACK);
  };

  useImperativeHandle(ref, () => ({
    contentWidth: () => extent.current.content,
    reveal: (point) => {
      const margin = width / 4;
      const x = Math.min(
        Math.max(extent.current.x, point + margin - width),
        point - margin,
      );
      scroller.current.scrollTo({ x: Math.max(x, 0), animated: false });
    },
  }));

  const arrow = (Icon, side) => (
    <View testID={`more-${side}`} style={[style.more, { [side]: 0 }]}>
      <Icon size={16} color={colors.accent} />
    </View>
  );

  return (
    <View {...props}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={style.scrollerContent}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) =>
          note({ x: contentOffset.x, content: contentSize.width })
        }
        onContentSizeChange={(content) => note({ content })}
      >
        {children}
      </ScrollView>
      {hasMoreLeft && arrow(ChevronLeft, "left")}
      {hasMoreRight && arrow(ChevronRight, "right")}
    </View>
  );
};
