import { Fragment, memo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, Touchable } from "../Button";
import { SCROLLING } from "../frame/scrolling";
import { useColumn } from "../frame/useColumn";
import { Note, Text } from "../Text";
import { GAP, themed } from "../theme";
import { SearchBox } from "./SearchBox";

// A keystroke draws only about as many rows as a keyboard leaves in sight.
const FIRST_ROWS = 8;
const MORE_ROWS = 50;

const useStyle = themed((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 64,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
  status: { paddingTop: GAP, paddingBottom: 4 },
  more: { marginVertical: 8 },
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

/**
 * A search box over `search(query, limit)`, which gives `{ matches, areGuesses }`.
 * Enter chooses the first match, but never a guess.
 */
export const SearchList = ({
  testID,
  label,
  search,
  renderOption,
  onChoose,
  emptyMessage,
}) => {
  const style = useStyle();
  const { padding } = useColumn();
  const scroller = useRef(null);
  const [query, setQuery] = useState("");
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { matches, areGuesses } = search(query, limit + 1);

  const change = (text) => {
    setQuery(text);
    setLimit(FIRST_ROWS);
    scroller.current.scrollTo({ y: 0, animated: false });
  };

  return (
    <>
      <View style={padding}>
        <SearchBox
          testID={testID}
          label={label}
          query={query}
          onChange={change}
          autoFocus
          onSubmitEditing={() =>
            query.trim() &&
            matches.length > 0 &&
            !areGuesses &&
            onChoose(matches[0])
          }
        />
      </View>
      <ScrollView {...SCROLLING} ref={scroller} contentContainerStyle={padding}>
        {(areGuesses || matches.length === 0) && (
          <Text role="status" tone="quiet" style={style.status}>
            {matches.length === 0
              ? emptyMessage
              : "No exact match. The closest are:"}
          </Text>
        )}
        {/* Rows keep their place as the query changes, and only their text is replaced. */}
        {matches.slice(0, limit).map((match, index) => (
          <Fragment key={index}>{renderOption(match)}</Fragment>
        ))}
        {matches.length > limit && (
          <Button
            label="Show more"
            style={style.more}
            onPress={() => setLimit(limit + MORE_ROWS)}
          />
        )}
      </ScrollView>
    </>
  );
};
