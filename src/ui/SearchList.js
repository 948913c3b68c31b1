import { memo, useRef, useState } from "react";
import { View } from "react-native";
import { Touchable } from "./Button";
import { List } from "./List";
import { Note, Text } from "./Text";
import { TextField } from "./TextField";
import { GAP, themed } from "./theme";

const LONGEST_QUERY = 80;

const useStyle = themed((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 60,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
  empty: { paddingVertical: GAP },
}));

export const Option = memo(function Option({
  item,
  title,
  detail,
  mark,
  figure,
  onChoose,
  testID,
}) {
  const style = useStyle();
  return (
    <Touchable
      testID={testID}
      style={style.option}
      onPress={() => onChoose(item)}
    >
      <View style={style.words}>
        <Text bold>{title}</Text>
        <Note>{detail}</Note>
        {mark && <Note tone="accent">{mark}</Note>}
      </View>
      {figure && <Text figures>{figure}</Text>}
    </Touchable>
  );
});

// Rows keep their place as the query changes, and only their text is replaced.
const byPlace = (item, index) => String(index);

/** A search box over what `search(query)` returns. Enter chooses the first match. */
export const SearchList = ({
  testID,
  label,
  search,
  renderOption,
  onChoose,
  emptyMessage,
}) => {
  const style = useStyle();
  const list = useRef(null);
  const isScrolled = useRef(false);
  const [query, setQuery] = useState("");
  const matches = search(query);

  const change = (text) => {
    setQuery(text);
    if (isScrolled.current)
      list.current.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <List
      pinned={
        <TextField
          testID={testID}
          label={label}
          limit={LONGEST_QUERY}
          field={{ text: query, onChange: change }}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          inputMode="search"
          onSubmitEditing={() =>
            query.trim() && matches.length > 0 && onChoose(matches[0])
          }
        />
      }
      ref={list}
      data={matches}
      keyExtractor={byPlace}
      renderItem={({ item }) => renderOption(item)}
      windowSize={3}
      onScroll={({ nativeEvent }) =>
        (isScrolled.current = nativeEvent.contentOffset.y > 0)
      }
      ListEmptyComponent={
        <Text role="status" tone="quiet" style={style.empty}>
          {emptyMessage}
        </Text>
      }
    />
  );
};
