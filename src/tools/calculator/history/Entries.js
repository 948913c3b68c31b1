import { useNumberFormat } from "../../../state/settings";
import { dayNumber, formatTime } from "../../../time/wallTime";
import { useColumn } from "../../../ui/frame/useColumn";
import { GestureArea } from "../../../ui/gestures";
import { List } from "../../../ui/lists/List";
import { SearchBox } from "../../../ui/lists/SearchBox";
import { Note, Text } from "../../../ui/Text";
import { useClock } from "../../../ui/useClock";
import { setQuery, useQuery } from "./bookmark";
import { MAX_ENTRIES } from "./entryList";
import { EntryRow } from "./EntryRow";
import { formatDayHeading } from "./formatDayHeading";
import { useStyle } from "./HistoryScreen.style";
import { indexEntries, searchHistory } from "./searchHistory";
import { useKeptPlace } from "./useKeptPlace";

// Rows keep their place as the search changes, and only their text is replaced.
const byPlace = (_, index) => String(index);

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

  const savedAt = (entry) =>
    device.timeline.wallAt(Date.parse(entry.createdAt));

  const renderItem = ({ item, index }) => {
    const wall = savedAt(item);
    const startsDay =
      index === 0 || dayNumber(savedAt(found[index - 1])) !== dayNumber(wall);
    return (
      <EntryRow
        entry={item}
        index={index}
        day={startsDay && formatDayHeading(wall, device.timeline.wallAt(now))}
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
            testID="history-search"
            label="Search by sum, result or name"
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
