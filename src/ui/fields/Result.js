import { View } from "react-native";
import {
  KINDS,
  NO_RESULT,
  forCopying,
  formatNumber,
} from "../../numbers/formatNumber";
import { useNumberFormat } from "../../state/settings";
import { Touchable } from "../Button";
import { copy } from "../feedback/copy";
import { Note, Text } from "../Text";
import { themed } from "../theme";

const LONG_RESULT = 16;

const useStyle = themed((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 12,
    minHeight: 56,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  stacked: { minHeight: 68, alignItems: "flex-end", gap: 12 },
  label: { maxWidth: "100%" },
  value: { flexGrow: 1, maxWidth: "100%", fontSize: 24, textAlign: "right" },
  main: { fontSize: 32 },
  long: { fontSize: 18 },
  fact: { gap: 2 },
}));

/** A group of results, with no gaps between their rules. */
export const Results = View;

/**
 * One result, which a tap copies. It is a fraction `value` of some `kind`, or
 * `text`; with neither it is "—". The `main` one is larger, and a `stacked`
 * one stands under its label, to sit beside a field.
 */
export const Result = ({
  name,
  label,
  value,
  kind = KINDS.money,
  text,
  main,
  stacked,
}) => {
  const style = useStyle();
  const format = useNumberFormat();
  const shown = text ?? formatNumber(value, kind, format);
  const isMissing = shown === NO_RESULT;

  return (
    <Touchable
      aria-label={
        isMissing ? `${label}: no result` : `${label}: ${shown}, copy`
      }
      style={stacked ? style.stacked : style.row}
      onPress={() =>
        !isMissing &&
        copy(text ?? formatNumber(value, kind, forCopying(format)))
      }
    >
      <Text
        small={stacked}
        tone={stacked ? "quiet" : undefined}
        style={style.label}
      >
        {label}
      </Text>
      <Text
        testID={`result-${name}`}
        bold
        figures={text === undefined}
        maxFontSizeMultiplier={main ? 1.4 : 1.75}
        tone={isMissing ? "quiet" : main ? "accent" : undefined}
        style={[
          style.value,
          main && style.main,
          shown.length > LONG_RESULT && style.long,
        ]}
      >
        {shown}
      </Text>
    </Touchable>
  );
};

/** A labelled line of text. */
export const Fact = ({ label, children, ...props }) => (
  <View accessible style={useStyle().fact} {...props}>
    <Note>{label}</Note>
    <Text>{children}</Text>
  </View>
);
