import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Touchable } from "../Button";
import { themed, useColors } from "../theme";

const SLOP = 12;
const DELETE_DISTANCE = 72;

const useStyle = themed((colors) => ({
  row: { flexGrow: 1, flexShrink: 1, overflow: "hidden" },
  face: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.page,
  },
  main: { flex: 1 },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 24,
    backgroundColor: colors.danger,
  },
}));

/**
 * A row that opens with a tap and is deleted with a swipe to the left. `after`
 * holds its buttons. Gesture Handler's own Swipeable mounts too slowly for a list.
 */
export const SwipeRow = ({
  onPress,
  onDelete,
  after,
  style: own,
  ...props
}) => {
  const style = useStyle();
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setIsSwiped, true))
    .onUpdate(({ translationX }) => shift.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      else
        shift.set(
          withTiming(0, { duration: 150 }, () =>
            scheduleOnRN(setIsSwiped, false),
          ),
        );
    });

  return (
    <View style={style.row}>
      {isSwiped && (
        <View aria-hidden style={style.behind}>
          <Trash color={colors.page} />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[style.face, shifted]}>
          <Touchable
            {...props}
            style={[style.main, own]}
            accessibilityActions={[{ name: "delete", label: "Delete" }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" && onDelete()
            }
            // A mouse ends its swipe with a click, which is no tap.
            onPress={(event) => !isSwiped && onPress(event)}
          />
          {after}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};
