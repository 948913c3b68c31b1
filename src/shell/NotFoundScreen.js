import { Screen } from "../ui/frame/Screen";
import { Text } from "../ui/Text";

export const NotFoundScreen = () => (
  <Screen title="Not found">
    <Text>There is no tool at this address. Go back to see them all.</Text>
  </Screen>
);
