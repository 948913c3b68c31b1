import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../Button";
import { Trash } from "../icons";
import { themed, useColors } from "../theme";
import { Pan } from "./Pan";

const DELETE_DISTANCE = 72;
const DELETE = { name: "delete", label: "Delete" };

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

/** The part that slides. It is a plain view: an animated one in every row slows a list's opening. */
const Face = ({ ref, children }) => {
  const style = useStyle();
  const colors = useColors();
  const [shift, setShift] = useState(0);
  const [isHeld, setIsHeld] = useState(false);

  useImperativeHandle(ref, () => ({ setShift, setIsHeld }), []);

  useEffect(() => {
    if (isHeld || shift === 0) return undefined;
    const frame = requestAnimationFrame(() =>
      setShift(Math.trunc(shift * 0.6)),
    );
    return () => cancelAnimationFrame(frame);
  }, [isHeld, shift]);

  return (
    <>
      {shift < 0 && (
        <View aria-hidden style={style.behind}>
          <Trash color={colors.page} />
        </View>
      )}
      <View
        // Else a phone would move the children into this view as it starts to slide.
        collapsable={false}
        style={[
          style.face,
          shift < 0 && { transform: [{ translateX: shift }] },
        ]}
      >
        {children}
      </View>
    </>
  );
};

/** A row that opens with a tap and is deleted with a swipe to the left. `after` holds its buttons. */
export const SwipeRow = ({
  onDelete,
  after,
  accessibilityActions = [],
  onAccessibilityAction,
  style: own,
  ...props
}) => {
  const style = useStyle();
  const face = useRef(null);
  const distance = useRef(0);

  return (
    <Pan
      sideways
      style={style.row}
      onStart={() => {
        distance.current = 0;
        face.current.setIsHeld(true);
      }}
      onMove={({ x }) => {
        distance.current = Math.max(-x, 0);
        face.current.setShift(-distance.current);
      }}
      onEnd={(isLifted) => {
        face.current?.setIsHeld(false);
        if (isLifted && distance.current > DELETE_DISTANCE) onDelete();
      }}
    >
      <Face ref={face}>
        <Touchable
          {...props}
          style={[style.main, own]}
          accessibilityActions={[...accessibilityActions, DELETE]}
          onAccessibilityAction={(event) =>
            event.nativeEvent.actionName === DELETE.name
              ? onDelete()
              : onAccessibilityAction?.(event)
          }
        />
        {after}
      </Face>
    </Pan>
  );
};
