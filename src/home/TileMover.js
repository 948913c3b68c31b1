import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AccessibilityInfo } from "react-native";
import { IconButton } from "../ui/Button";
import { ChevronLeft, ChevronRight } from "../ui/icons";
import { interceptBack } from "../ui/platform/host";
import { Note } from "../ui/Text";
import { useStyle } from "./HomeScreen.style";
import { moveTool } from "./toolOrder";

/** The arrows of reorder mode, which move the chosen tile. */
export const TileMover = ({ tools, chosenId, onMoved, onLeave }) => {
  const style = useStyle();
  const index = tools.findIndex(({ id }) => id === chosenId);

  useFocusEffect(useCallback(() => interceptBack(onLeave), [onLeave]));

  const arrow = (icon, direction, step) => (
    <IconButton
      icon={icon}
      label={`Move ${tools[index].name} ${direction}`}
      repeats
      disabled={!tools[index + step]}
      onPress={() => {
        moveTool(chosenId, index + step);
        onMoved();
        AccessibilityInfo.announceForAccessibility(
          `Position ${index + step + 1}`,
        );
      }}
    />
  );

  return (
    <>
      <Note style={style.hint}>
        Hold and drag a tile, or tap it and use the arrows.
      </Note>
      {arrow(ChevronLeft, "earlier", -1)}
      {arrow(ChevronRight, "later", 1)}
    </>
  );
};
