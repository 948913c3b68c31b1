import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useStored } from "../state/storage";
import { Button, IconButton } from "../ui/Button";
import { Screen } from "../ui/frame/Screen";
import { useColumn } from "../ui/frame/useColumn";
import { SortableList } from "../ui/gestures";
import { Settings } from "../ui/icons";
import { useStyle } from "./HomeScreen.style";
import { Tile, useTileSize } from "./Tile";
import { TileMover } from "./TileMover";
import { moveTool, toolOrder, toolsInOrder } from "./toolOrder";

const LONG_PRESS = 400;
// In reorder mode a hold need only differ from a scroll.
const SHORT_HOLD = 150;

const openTool = (id) => router.navigate(`/${id}`);

export const HomeScreen = () => {
  const style = useStyle();
  const { padding, isLow } = useColumn();
  const size = useTileSize();
  const { toolIds, lastUsedToolId } = useStored(toolOrder);
  const tools = toolsInOrder(toolIds);
  // In reorder mode: the chosen tile, and whether the grid should scroll to it.
  const [chosen, setChosen] = useState(null);
  const choose = (id) => setChosen({ id });
  const follow = (id) => setChosen({ id, isFollowed: true });
  const leave = () => setChosen(null);

  const [markedId, mark] = chosen
    ? [chosen.id, "Moving"]
    : [lastUsedToolId, "Last used"];

  const renderTile = ({ item: tool }) => (
    <Tile
      tool={tool}
      {...size}
      mark={tool.id === markedId ? mark : undefined}
      onPress={chosen ? choose : openTool}
    />
  );

  const reorder = (
    <Button label="Reorder tiles" onPress={() => follow(tools[0].id)} />
  );
  // These stay out of the grid's scrolling, so that they are whole at any size.
  const bar = chosen ? (
    <TileMover
      tools={tools}
      chosenId={chosen.id}
      onMoved={() => follow(chosen.id)}
      onLeave={leave}
    />
  ) : (
    !isLow && reorder
  );

  return (
    <Screen
      title={chosen ? "Reorder" : "Calculators"}
      parent={null}
      bare
      actions={
        chosen ? (
          <Button label="Done" onPress={leave} />
        ) : (
          <>
            {isLow && reorder}
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => router.navigate("/settings")}
            />
          </>
        )
      }
    >
      <SortableList
        data={tools}
        renderItem={renderTile}
        itemsStyle={style.grid}
        revealId={chosen?.isFollowed ? chosen.id : undefined}
        holdTime={chosen ? SHORT_HOLD : LONG_PRESS}
        onLift={choose}
        onMove={moveTool}
      />
      {bar && <View style={[style.bar, padding]}>{bar}</View>}
    </Screen>
  );
};
