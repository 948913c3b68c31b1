import { Fragment, memo, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Touchable } from "../Button";
import { TextField } from "../fields/TextField";
import { SCROLLING } from "../frame/scrolling";
import { useColumn } from "../frame/useColumn";
import { Note, Text } from "../Text";
import { GAP, themed } from "../theme";

const LONGEST_QUERY = 80;
const OPTION_HEIGHT = 64;
// The least that the title and the search box take.
const ABOVE_LIST = 120;

const useStyle = themed((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: OPTION_HEIGHT,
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

/**
 * A search box over what `search(query, limit)` returns. Enter chooses the first
 * match. A keystroke draws one screenful, and scrolling draws more.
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
  const screenful =
    Math.ceil((useWindowDimensions().height - ABOVE_LIST) / OPTION_HEIGHT) + 1;
  const scroller = useRef(null);
  const isScrolled = useRef(false);
  const [query, setQuery] = useState("");
  const [screenfuls, setScreenfuls] = useState(1);
  const limit = screenfuls * screenful;
  const matches = search(query, limit).slice(0, limit);

  const change = (text) => {
    setQuery(text);
    setScreenfuls(1);
    if (isScrolled.current)
      scroller.current.scrollTo({ y: 0, animated: false });
  };

  const scroll = ({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) => {
    isScrolled.current = contentOffset.y > 0;
    const isNearEnd =
      contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isScrolled.current && isNearEnd && matches.length === limit)
      setScreenfuls(screenfuls + 1);
  };

  return (
    <>
      <View style={padding}>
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
      </View>
      <ScrollView
        {...SCROLLING}
        ref={scroller}
        contentContainerStyle={padding}
        scrollEventThrottle={50}
        onScroll={scroll}
      >
        {/* Rows keep their place as the query changes, and only their text is replaced. */}
        {matches.map((match, index) => (
          <Fragment key={index}>{renderOption(match)}</Fragment>
        ))}
        {matches.length === 0 && (
          <Text role="status" tone="quiet" style={style.empty}>
            {emptyMessage}
          </Text>
        )}
      </ScrollView>
    </>
  );
};
