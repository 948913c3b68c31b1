import { router } from "expo-router";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import History from "lucide-react-native/icons/history";
import Trash from "lucide-react-native/icons/trash";
import { memo, useState } from "react";
import { View } from "react-native";
import { useNumberFormat } from "../../../state/settings";
import { dayNumber, formatLongDate, formatTime } from "../../../time/wallTime";
import { Button, IconButton } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/feedback/Dialog";
import { EmptyState } from "../../../ui/feedback/EmptyState";
import { offerUndo } from "../../../ui/feedback/undo";
import { Screen } from "../../../ui/frame/Screen";
import { GestureArea, SwipeRow } from "../../../ui/gestures";
import { List } from "../../../ui/lists/List";
import { Heading, Note, Text } from "../../../ui/Text";
import { useClock } from "../../../ui/useClock";
import { insertResultOf, loadEntry } from "../sum/currentSum";
import { formatEntry } from "./formatEntry";
import { clearHistory, deleteEntry, history } from "./history";
import { useStyle } from "./HistoryScreen.style";

// Back to the calculator under this screen, or in place of this screen if there is none.
const toCalculator = () => router.dismissTo("/calculator");

const Entry = memo(function Entry({ entry, day, time }) {
  const style = useStyle();
  const { expression, result } = formatEntry(entry, useNumberFormat());
  const remove = () => offerUndo("Deleted", deleteEntry(entry));
  const reuse = (action) => () => {
    action(entry);
    toCalculator();
  };

  return (
    <View style={style.entry}>
      {day && <Heading style={style.day}>{day}</Heading>}
      <SwipeRow
        testID="history-row"
        aria-label={`${expression} = ${result}, ${time}, load`}
        style={style.main}
        onPress={reuse(loadEntry)}
        onDelete={remove}
        after={
          <>
            <IconButton
              icon={CornerDownLeft}
              size={20}
              label={`Insert ${result}`}
              onPress={reuse(insertResultOf)}
            />
            <IconButton
              icon={Trash}
              size={20}
              tone="quiet"
              label={`Delete ${expression}`}
              onPress={remove}
            />
          </>
        }
      >
        <Text figures tone="quiet">
          {expression}
        </Text>
        <View style={style.answer}>
          <Text bold figures style={style.result}>
            {result}
          </Text>
          <Note style={style.time}>{time}</Note>
        </View>
      </SwipeRow>
    </View>
  );
});

const Entries = ({ entries }) => {
  const { now, device } = useClock();
  const wallOf = (entry) => device.timeline.wallAt(Date.parse(entry.createdAt));
  const today = dayNumber(device.timeline.wallAt(now));

  const renderItem = ({ item, index }) => {
    const wall = wallOf(item);
    const startsDay =
      index === 0 || dayNumber(wallOf(entries[index - 1])) !== dayNumber(wall);
    const day =
      ["Today", "Yesterday"][today - dayNumber(wall)] ?? formatLongDate(wall);
    return (
      <Entry
        entry={item}
        day={startsDay ? day : undefined}
        time={formatTime(wall, device.uses24Hours)}
      />
    );
  };

  return (
    <GestureArea>
      <List data={entries} renderItem={renderItem} />
    </GestureArea>
  );
};

export const HistoryScreen = () => {
  const entries = history.useValue();
  const isLoading = history.useIsLoading();
  const [isAsking, setIsAsking] = useState(false);
  const hasEntries = entries.length > 0;

  return (
    <Screen
      title="History"
      bare={hasEntries}
      actions={
        hasEntries && (
          <Button label="Clear all" onPress={() => setIsAsking(true)} />
        )
      }
    >
      {hasEntries && <Entries entries={entries} />}
      {!hasEntries && !isLoading && (
        <EmptyState icon={History} message="No calculations yet.">
          <Button
            look="outlined"
            label="Open the calculator"
            onPress={toCalculator}
          />
        </EmptyState>
      )}
      {isAsking && (
        <ConfirmDialog
          title="Clear all history?"
          message="Every saved calculation will be deleted. This cannot be undone."
          verb="Clear"
          onConfirm={clearHistory}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
};
