import { router } from "expo-router";
import { Button } from "../Button";
import { Note, Text } from "../Text";
import { Screen } from "./Screen";

/** Stands in for a screen that threw while it rendered. The rest of the app goes on. */
export const ErrorScreen = ({ error, retry }) => (
  <Screen title="Sorry">
    <Text role="alert">
      Something went wrong on this screen. Your saved data is safe.
    </Text>
    <Button look="filled" label="Try again" onPress={retry} />
    <Button
      look="outlined"
      label="All tools"
      onPress={() => router.dismissTo("/")}
    />
    <Note selectable>{String(error)}</Note>
  </Screen>
);
