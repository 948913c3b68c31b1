import { useFocusEffect } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useCallback } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Button, IconButton } from "../ui/Button";
import { Screen } from "../ui/frame/Screen";
import { useColumn } from "../ui/frame/useColumn";
import { GestureArea, SortableList } from "../ui/gestures";
import { interceptBack } from "../ui/platform/host";
import { Note } from "../ui/Text";
import { TILE_GAP, useStyle } from "./HomeScreen.style";
import { Tile, useTileGrid } from "./Tile";
import { moveTool } from "./toolOrder";

/** Reorder mode: drag a tile, or choose one and move it with the arrows. `onChoose(null)` leaves. */
export const TileSorter = ({ tools, chosenId, onChoose }) => {
  const style = useStyle();
  const { padding } = useColumn();
  const { columns, size } = useTileGrid();
  const index = tools.findIndex(({ id }) => id === chosenId);
  const { name } = tools[index];

  useFocusEffect(
    useCallback(() => interceptBack(() => onChoose(null)), [onChoose]),
  );

  const arrow = (icon, direction, step) => (
    <IconButton
      icon={icon}
      label={`Move ${name} ${direction}`}
      disabled={!tools[index + step]}
      onPress={() => {
        moveTool(chosenId, index + step);
        AccessibilityInfo.announceForAccessibility(
          `Position ${index + step + 1}`,
        );
      }}
    />
  );

  return (
    <Screen
      title="Reorder"
      parent={null}
      bare
      actions={<Button label="Done" onPress={() => onChoose(null)} />}
    >
      <View style={[style.mover, padding]}>
        <Note style={style.hint}>
          Hold and drag a tile, or tap it and use the arrows.
        </Note>
        {arrow(ChevronLeft, "earlier", -1)}
        {arrow(ChevronRight, "later", 1)}
      </View>
      <GestureArea>
        <SortableList
          data={tools}
          columns={columns}
          rowGap={TILE_GAP}
          columnGap={TILE_GAP}
          dragActivationDelay={120}
          activeItemScale={1.05}
          onMove={moveTool}
          renderItem={({ item }) => (
            <Tile
              tool={item}
              size={size}
              mark={item.id === chosenId ? "Moving" : undefined}
              onPress={() => onChoose(item.id)}
            />
          )}
        />
      </GestureArea>
    </Screen>
  );
};
