import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { isDay, toDate, toDay } from "../../time/days";
import { readClock } from "../../time/deviceClock";
import { Button } from "../Button";
import { Dialog } from "../feedback/Dialog";
import { useColors } from "../theme";
import { Opener } from "./Field";
import { useStyle } from "./Field.style";

export const DateInput = ({
  label,
  field: { name, text, error, onChange },
  compact,
}) => {
  const style = useStyle();
  const colors = useColors();
  // The date under the iOS wheels, which counts only once it is confirmed.
  const [turnedTo, setTurnedTo] = useState(null);
  const close = () => setTurnedTo(null);

  const open = () => {
    const value = toDate(isDay(text) ? text : readClock().today);
    if (Platform.OS === "ios") setTurnedTo(value);
    else
      DateTimePickerAndroid.open({
        mode: "date",
        value,
        onValueChange: (event, date) => onChange(toDay(date)),
      });
  };

  const confirm = () => {
    onChange(toDay(turnedTo));
    close();
  };

  return (
    <>
      <Opener
        testID={`field-${name}`}
        label={label}
        text={text || "Choose"}
        style={[compact && style.compact, error && style.invalid]}
        onPress={open}
      />
      {turnedTo && (
        <Dialog
          title={label}
          onClose={close}
          buttons={
            <>
              <Button testID="cancel" label="Cancel" onPress={close} />
              <Button testID="confirm" label="Done" onPress={confirm} />
            </>
          }
        >
          <DateTimePicker
            testID="date-wheels"
            mode="date"
            display="spinner"
            value={turnedTo}
            themeVariant={colors.scheme}
            style={style.wheels}
            onValueChange={(event, date) => setTurnedTo(date)}
          />
        </Dialog>
      )}
    </>
  );
};
