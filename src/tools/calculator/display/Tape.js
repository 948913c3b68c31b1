import { useState } from "react";
import { View } from "react-native";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { TOUCH } from "../../../ui/theme";
import { formatEntry } from "../history/formatEntry";
import { history } from "../history/history";
import { insertResultOf } from "../sum/currentSum";
import { useStyle } from "./Display.style";
import { fitText } from "./fitting";

const MOST_ROWS = 4;

const TapeRow = ({ entry, width, scale }) => {
  const style = useStyle();
  const { expression, result } = formatEntry(entry, useNumberFormat());
  const size = 16 * scale;
  // A sum too long for the line is left out whole, not cut.
  const lead = fitText(`${expression} = ${result}`, width, size, size - 2)
    .overflows
    ? ""
    : `${expression} `;
  const font = {
    fontSize: fitText(`${lead}= ${result}`, width, size, 12).fontSize,
  };

  return (
    <Touchable
      aria-label={`${expression} = ${result}, insert`}
      style={style.tapeRow}
      onPress={() => insertResultOf(entry)}
    >
      <Text figures tone="quiet" allowFontScaling={false} style={font}>
        {`${lead}= `}
        <Text bold figures tone="quiet" allowFontScaling={false} style={font}>
          {result}
        </Text>
      </Text>
    </Touchable>
  );
};

/** The latest entries, as many as there is room for, with the newest nearest the sum. */
export const Tape = (sizes) => {
  const style = useStyle();
  const entries = history.useValue();
  const [rows, setRows] = useState(0);

  return (
    <View
      testID="tape"
      style={style.tape}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setRows(Math.min(Math.floor(layout.height / TOUCH), MOST_ROWS))
      }
    >
      {entries
        .slice(0, rows)
        .reverse()
        .map((entry) => (
          <TapeRow key={entry.id} entry={entry} {...sizes} />
        ))}
    </View>
  );
};
