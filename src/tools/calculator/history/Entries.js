import X from "lucide-react-native/icons/x";
import { useNumberFormat } from "../../../state/settings";
import { dayNumber, formatTime } from "../../../time/wallTime";
import { IconButton } from "../../../ui/Button";
import { TextField } from "../../../ui/fields/TextField";
import { useColumn } from "../../../ui/frame/useColumn";
import { GestureArea } from "../../../ui/gestures";
import { List } from "../../../ui/lists/List";
import { Note, Text } from "../../../ui/Text";
import { useClock } from "../../../ui/useClock";
import { setQuery, useQuery } from "./bookmark";
import { MAX_ENTRIES } from "./entryList";
import { EntryRow } from "./EntryRow";
import { formatDay } from "./formatDay";
import { useStyle } from "./HistoryScreen.style";
import { indexEntries, searchHistory } from "./searchHistory";
import { useKeptPlace } from "./useKeptPlace";

const LONGEST_QUERY = 80;

// Rows keep their place as the search changes, and only their text is replaced.
const byPlace = (_, index) => String(index);

const SearchBox = ({ query, onChange, onFocus }) => (
  <TextField
    testID="history-search"
    label="Search by sum, result or name"
    limit={LONGEST_QUERY}
    field={{ text: query, onChange }}
    autoCorrect={false}
    autoCapitalize="none"
    inputMode="search"
    onFocus={onFocus}
    after={
      query !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="quiet"
          size={20}
          onPress={() => onChange("")}
        />
      )
    }
  />
);

/** The search box over the entries that it finds, opened where the user last was. */
export const Entries = ({ entries, onMenu }) => {
  const style = useStyle();
  const format = useNumberFormat();
  const { now, device } = useClock();
  const { width, fontScale } = useColumn();
  const query = useQuery();
  const found = searchHistory(entries, query, format);
  const { listProps, measure, toTop } = useKeptPlace(found);

  const search = (text) => {
    toTop();
    setQuery(text);
  };

  const wallOf = (entry) => device.timeline.wallAt(Date.parse(entry.createdAt));

  const renderItem = ({ item, index }) => {
    const wall = wallOf(item);
    const startsDay =
      index === 0 || dayNumber(wallOf(found[index - 1])) !== dayNumber(wall);
    return (
      <EntryRow
        entry={item}
        index={index}
        day={startsDay && formatDay(wall, device.timeline.wallAt(now))}
        time={formatTime(wall, device.uses24Hours)}
        format={format}
        width={width}
        fontScale={fontScale}
        onMeasure={measure}
        onMenu={onMenu}
      />
    );
  };

  return (
    <GestureArea>
      <List
        {...listProps}
        testID="history-list"
        pinned={
          <SearchBox
            query={query}
            onChange={search}
            // The first letter then has nothing to wait for.
            onFocus={() => indexEntries(entries, format)}
          />
        }
        data={found}
        keyExtractor={byPlace}
        renderItem={renderItem}
        ListEmptyComponent={
          <Text role="status" aria-live="polite" tone="quiet" style={style.end}>
            {`No calculation matches “${query.trim()}”.`}
          </Text>
        }
        ListFooterComponent={
          found.length >= MAX_ENTRIES ? (
            <Note style={style.end}>
              {`History is full at ${MAX_ENTRIES} entries. The oldest unnamed one goes first, so name what you want to keep.`}
            </Note>
          ) : null
        }
      />
    </GestureArea>
  );
};
