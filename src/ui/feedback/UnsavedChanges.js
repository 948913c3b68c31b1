import { View } from "react-native";
import { Button } from "../Button";
import { Text } from "../Text";
import { RADIUS, themed } from "../theme";

const useStyle = themed((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  words: { flex: 1, paddingVertical: 12 },
}));

/** Names the `changes` that a form's Save would make, if there are any. */
export const UnsavedChanges = ({ changes, onDiscard }) => {
  const style = useStyle();
  if (changes.length === 0) return null;
  return (
    <View style={style.box}>
      <Text role="status" style={style.words}>
        {`Unsaved changes: ${changes.join(", ")}`}
      </Text>
      <Button label="Discard" onPress={onDiscard} />
    </View>
  );
};
