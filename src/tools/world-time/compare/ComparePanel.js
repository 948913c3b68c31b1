import { useEffect } from "react";
import { View } from "react-native";
import { dayOf, formatTime, timeOf, wallOf } from "../../../time/wallTime";
import { Button } from "../../../ui/Button";
import { copy } from "../../../ui/feedback/copy";
import { DateField } from "../../../ui/fields/DateField";
import { Text } from "../../../ui/Text";
import { FAULTS, remarkOn, timeEntered } from "./chosenTime";
import { useStyle } from "./ComparePanel.style";
import { DateSteps } from "./DateSteps";
import { DaySlider } from "./DaySlider";
import { formatTimes } from "./timesText";
import {
  chooseInstant,
  chooseTime,
  chooseZone,
  setDraft,
} from "./useComparison";
import { ZoneChoice } from "./ZoneChoice";

const partsOf = (wall) => ({ date: dayOf(wall), time: timeOf(wall) });

const Remark = ({ text, other }) => {
  const style = useStyle();
  return (
    <View style={style.line}>
      <Text small role="alert" aria-live="polite" style={style.remark}>
        {text}
      </Text>
      {other && (
        <Button
          label={other.label}
          onPress={() => chooseInstant(other.instant)}
        />
      )}
    </View>
  );
};

/** Picks the moment that the list shows, by a zone and a date and time there. */
export const ComparePanel = ({ zones, comparison, isNarrow }) => {
  const style = useStyle();
  const { moment, zone, skipped, draft } = comparison;
  const { instant, device, isComparing, panelTimeline: timeline } = moment;
  const wall = timeline.wallAt(instant);
  const shownParts = partsOf(wall);
  const time = formatTime(wall, device.uses24Hours);
  const remark =
    isComparing && remarkOn({ timeline, instant, skipped, device });
  const hasFault = Boolean(draft && FAULTS[draft.name](draft.text));

  useEffect(() => () => setDraft(null), []);

  const enter = (entered) =>
    chooseTime({
      ...timeEntered({ timeline, instant, wall: entered }),
      timeline,
    });

  const fieldFor = (name) => {
    const faultIn = FAULTS[name];
    const isDraft = draft?.name === name;
    const error = isDraft ? faultIn(draft.text) : undefined;

    const change = (text, isTyped) => {
      const isGood = !faultIn(text);
      const parts = { ...partsOf(skipped ?? wall), [name]: text };
      if (isGood) enter(wallOf(parts.date, parts.time));
      if (isTyped || !isGood) setDraft({ name, text, timeline });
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
      {remark && <Remark {...remark} />}
      <View style={style.line}>
        <View style={style.zone}>
          <ZoneChoice zones={zones} zone={zone} onChange={chooseZone} />
        </View>
        <View style={style.buttons}>
          <Button
            testID="zone-copy"
            label={isNarrow ? "Copy" : "Copy times"}
            aria-label="Copy times"
            disabled={hasFault}
            onPress={() => copy(formatTimes({ zones, instant, device }))}
          />
          <Button
            label="Now"
            disabled={!isComparing && !draft}
            onPress={() => chooseTime(null)}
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
      <DateSteps wall={skipped ?? wall} onChange={enter} />
      <DaySlider moment={moment} spoken={time} onChange={chooseInstant} />
    </View>
  );
};
