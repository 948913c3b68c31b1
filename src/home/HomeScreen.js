import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../ui/Button";
import { Screen } from "../ui/frame/Screen";
import { useStyle } from "./HomeScreen.style";
import { Tile, useTileGrid } from "./Tile";
import { TileSorter } from "./TileSorter";
import { toolOrder, toolsInOrder } from "./toolOrder";
import { useWarmUp } from "./useWarmUp";

export const HomeScreen = () => {
  const style = useStyle();
  const { size } = useTileGrid();
  const { toolIds, lastUsedToolId } = toolOrder.useValue();
  const tools = useMemo(() => toolsInOrder(toolIds), [toolIds]);
  const [movingId, setMovingId] = useState(null);

  useWarmUp();

  if (movingId)
    return (
      <TileSorter tools={tools} chosenId={movingId} onChoose={setMovingId} />
    );

  return (
    <Screen
      title="Calculators"
      parent={null}
      actions={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      }
    >
      <View style={style.grid}>
        {tools.map((tool) => (
          <Tile
            key={tool.id}
            tool={tool}
            size={size}
            mark={tool.id === lastUsedToolId ? "Last used" : undefined}
            onPress={() => router.navigate(`/${tool.id}`)}
            onLongPress={() => setMovingId(tool.id)}
          />
        ))}
      </View>
      <Button label="Reorder tiles" onPress={() => setMovingId(tools[0].id)} />
    </Screen>
  );
};
