import { useState } from "react";
import { View } from "react-native";
import { isDay } from "../../../time/days";
import {
  dayOf,
  formatTime,
  isTime,
  timeOf,
  wallOf,
} from "../../../time/wallTime";
import { Button } from "../../../ui/Button";
import { copy } from "../../../ui/feedback/copy";
import { DateField } from "../../../ui/fields/DateField";
import { Text } from "../../../ui/Text";
import { remarkOn, timeEntered } from "./chosenTime";
import { useStyle } from "./ComparePanel.style";
import { DaySlider } from "./DaySlider";
import { formatTimes } from "./timesText";
import { ZoneChoice } from "./ZoneChoice";

const [FIRST_DAY, LAST_DAY] = ["1973-01-01", "2099-12-31"];

const FAULTS = {
  date: (day) => {
    if (!day) return "Enter a date.";
    return isDay(day) && day >= FIRST_DAY && day <= LAST_DAY
      ? undefined
      : "Years 1973 to 2099.";
  },
  time: (time) => (isTime(time) ? undefined : "Enter a time."),
};

const partsOf = (wall) => ({ date: dayOf(wall), time: timeOf(wall) });

const Remark = ({ text, other, onChoose }) => {
  const style = useStyle();
  return (
    <View style={style.line}>
      <Text small role="alert" aria-live="polite" style={style.remark}>
        {text}
      </Text>
      {other && (
        <Button
          label={other.label}
          onPress={() => onChoose({ instant: other.instant })}
        />
      )}
    </View>
  );
};

/** Picks the moment that the list shows, by a zone and a date and time there. */
export const ComparePanel = ({ zones, comparison, isNarrow }) => {
  const style = useStyle();
  const { moment, zone, skipped, chooseZone, chooseTime } = comparison;
  const { instant, device, isComparing, panelTimeline: timeline } = moment;
  const wall = timeline.wallAt(instant);
  const shownParts = partsOf(wall);
  const time = formatTime(wall, device.uses24Hours);
  const remark =
    isComparing && remarkOn({ timeline, instant, skipped, device });
  // A field keeps its own text while that is being typed, or is no good.
  const [draft, setDraft] = useState(null);

  const show = (next) => {
    setDraft(null);
    chooseTime(next);
  };

  const fieldFor = (name) => {
    const faultIn = FAULTS[name];
    const isDraft = draft?.name === name && draft.timeline === timeline;
    const error = isDraft ? faultIn(draft.text) : undefined;

    const change = (text, isTyped) => {
      const isGood = !faultIn(text);
      setDraft(isGood && !isTyped ? null : { name, text, timeline });
      if (!isGood) return;
      const parts = { ...partsOf(skipped ?? wall), [name]: text };
      const entered = wallOf(parts.date, parts.time);
      chooseTime(timeEntered({ timeline, instant, wall: entered }));
    };

    return {
      name,
      text: isDraft ? draft.text : shownParts[name],
      error,
      onChange: change,
      onBlur: () => isDraft && !error && setDraft(null),
    };
  };

  return (
    <View style={[style.panel, isComparing && style.comparing]}>
      {remark && <Remark {...remark} onChoose={show} />}
      <View style={style.line}>
        <View style={style.zone}>
          <ZoneChoice zones={zones} zone={zone} onChange={chooseZone} />
        </View>
        <View style={style.buttons}>
          <Button
            testID="zone-copy"
            label={isNarrow ? "Copy" : "Copy times"}
            aria-label="Copy times"
            onPress={() => copy(formatTimes({ zones, instant, device }))}
          />
          <Button
            label="Now"
            disabled={!isComparing && !draft}
            onPress={() => show(null)}
          />
        </View>
      </View>
      <View style={style.fields}>
        <View style={style.field}>
          <DateField
            compact
            label="Compare another date"
            field={fieldFor("date")}
          />
        </View>
        <View style={style.field}>
          <DateField
            compact
            mode="time"
            label="Time"
            field={{ ...fieldFor("time"), shown: time }}
          />
        </View>
      </View>
      <DaySlider
        moment={moment}
        spoken={time}
        onChange={(next) => show({ instant: next })}
      />
    </View>
  );
};
