import { memo } from "react";
import { FlatList, ScrollView, View } from "react-native";
import { KINDS, showNumber } from "../../numbers/showNumber";
import { useNumberFormat } from "../../state/settings";
import { Screen, useColumn } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { textWidth } from "../../ui/textWidth";
import { FONT_SIZE, ROW_HEIGHT, useStyle } from "./ScheduleScreen.style";
import { useLoan } from "./useLoan";

const COLUMNS = {
  payment: "Payment",
  principal: "Principal",
  interest: "Interest",
  balance: "Balance",
};
const HEADINGS = ["Month", ...Object.values(COLUMNS)];
const [MONTH_EMS, HEADING_EMS, GAP_EMS] = [3.2, 4.4, 0.5];

const TableRow = ({ cells, widths, height, heading }) => {
  const style = useStyle();
  const spoken = cells
    .map((cell, index) => `${HEADINGS[index]} ${cell}`)
    .join(", ");
  return (
    <View
      {...(heading
        ? { "aria-hidden": true }
        : {
            testID: "schedule-row",
            accessible: true,
            role: "group",
            "aria-label": spoken,
          })}
      style={[style.row, { height }]}
    >
      {cells.map((cell, index) => (
        <Text
          key={HEADINGS[index]}
          figures
          bold={heading}
          tone={heading || index === 0 ? "quiet" : undefined}
          style={[
            style.cell,
            index === 0 && style.month,
            { width: widths[index] },
          ]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
};

const showRow = (loan, month, format) => {
  const row = loan.rowFor(month);
  return Object.keys(COLUMNS).map((column) =>
    showNumber(row[column], KINDS.money, format),
  );
};

const MonthRow = memo(function MonthRow({ loan, month, format, ...layout }) {
  return (
    <TableRow cells={[month, ...showRow(loan, month, format)]} {...layout} />
  );
});

const Table = ({ loan }) => {
  const style = useStyle();
  const format = useNumberFormat();
  const { padding, fontScale } = useColumn();
  const height = Math.round(ROW_HEIGHT * fontScale);

  // Every column is largest in the first month or the last, with all its decimals.
  const ends = [showRow(loan, 1, format), showRow(loan, loan.months, format)];
  const decimals = `.${"0".repeat(format.decimals ?? 2)}`;
  const widest = (shown) =>
    textWidth(
      shown.includes("e")
        ? "0".repeat(30) + decimals
        : shown.split(".")[0] + decimals,
    );
  const ems = ends[0].map(
    (first, index) =>
      Math.max(widest(first), widest(ends[1][index]), HEADING_EMS) + GAP_EMS,
  );
  const widths = [MONTH_EMS, ...ems].map((size) =>
    Math.ceil(size * FONT_SIZE * fontScale),
  );

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={style.table}>
      <View style={style.table}>
        <View style={padding}>
          <TableRow heading cells={HEADINGS} widths={widths} height={height} />
        </View>
        <FlatList
          tabIndex={0}
          style={style.rows}
          contentContainerStyle={padding}
          data={Array.from({ length: loan.months }, (_, index) => index + 1)}
          keyExtractor={String}
          initialNumToRender={22}
          windowSize={5}
          maxToRenderPerBatch={4}
          getItemLayout={(data, index) => ({
            length: height,
            offset: height * index,
            index,
          })}
          renderItem={({ item }) => (
            <MonthRow
              loan={loan}
              month={item}
              format={format}
              widths={widths}
              height={height}
            />
          )}
        />
      </View>
    </ScrollView>
  );
};

export const ScheduleScreen = () => {
  const { loan } = useLoan();
  return (
    <Screen title="Schedule" parent="/loan" bare={Boolean(loan.months)}>
      {loan.months ? (
        <Table loan={loan} />
      ) : (
        <Text>Go back and fill in the loan to see its schedule.</Text>
      )}
    </Screen>
  );
};
