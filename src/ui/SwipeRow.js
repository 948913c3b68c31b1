import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Touchable } from "./Button";
import { themed, useColors } from "./theme";

const DELETE_WIDTH = 96;

const useStyle = themed((colors) => ({
  swipeable: { flexGrow: 1, flexShrink: 1 },
  face: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.page,
  },
  main: { flex: 1 },
  behind: {
    width: DELETE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
}));

const Behind = () => (
  <View aria-hidden style={useStyle().behind}>
    <Trash color={useColors().page} />
  </View>
);

const renderBehind = () => <Behind />;

/** A row that opens with a tap and is deleted with a swipe to the left. `after` holds its buttons. */
export const SwipeRow = ({
  onPress,
  onDelete,
  after,
  style: own,
  ...props
}) => {
  const style = useStyle();
  // A mouse ends its swipe with a click, which is no tap.
  const isSwiping = useRef(false);

  return (
    <Swipeable
      containerStyle={style.swipeable}
      childrenContainerStyle={style.face}
      renderRightActions={renderBehind}
      rightThreshold={DELETE_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillClose={() => setTimeout(() => (isSwiping.current = false))}
      onSwipeableWillOpen={onDelete}
    >
      <Touchable
        {...props}
        style={[style.main, own]}
        accessibilityActions={[{ name: "delete", label: "Delete" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && onDelete()
        }
        onPress={(event) => !isSwiping.current && onPress(event)}
      />
      {after}
    </Swipeable>
  );
};
