import { memo, use } from "react";
import { View } from "react-native";
import { formatTime } from "../../../time/wallTime";
import { Moon, Sun } from "../../../ui/icons";
import { Note, Text } from "../../../ui/Text";
import { useColors } from "../../../ui/theme";
import { clockFace } from "../clockFace";
import { phaseAt } from "./dayBands";
import { DayStrip } from "./DayStrip";
import { MomentContext } from "./MomentContext";
import { useStyle } from "./ZoneRow.style";

export const ClockTime = ({ timeline, testID }) => {
  const style = useStyle();
  const { instant, device, isComparing, panelTimeline } = use(MomentContext);
  const time = formatTime(timeline.wallAt(instant), device.uses24Hours);
  const [figures, period] = time.split(" ");
  const tone = isComparing ? "accent" : undefined;
  // The device's zone is the panel's until another is chosen, which needs no mark.
  const isMarked =
    timeline === panelTimeline && (isComparing || timeline !== device.timeline);
  return (
    <Text
      testID={testID}
      bold
      figures
      tone={tone}
      style={[
        style.time,
        isMarked && style.marked,
        isComparing && period && style.roomForTime,
      ]}
    >
      {figures}
      {period && (
        <Text bold tone={tone} style={style.period}>{` ${period}`}</Text>
      )}
    </Text>
  );
};

const Sky = memo(function Sky({ isDaytime }) {
  const Icon = isDaytime ? Sun : Moon;
  return (
    <View role="img" aria-label={isDaytime ? "Day" : "Night"}>
      <Icon size={14} color={useColors().quiet} />
    </View>
  );
});

const Facts = memo(function Facts({
  isDevice,
  isComparing,
  difference,
  utcOffset,
  isDaylightTime,
  isDaytime,
  date,
  notice,
  ...day
}) {
  const style = useStyle();
  const roomForDate = { "−": style.roomBehind, "+": style.roomAhead };
  return (
    <>
      <View style={style.line}>
        <Note>
          {!isDevice && <Note testID="zone-offset">{difference}</Note>}
          {isDevice ? utcOffset : ` · ${utcOffset}`}
          {isDaylightTime && (
            <Note bold tone="accent">
              {" · DST"}
            </Note>
          )}
        </Note>
        <View style={[style.date, isComparing && roomForDate[difference[0]]]}>
          {!isComparing && <Sky isDaytime={isDaytime} />}
          <Note
            testID={isDevice ? undefined : "zone-date"}
            style={style.dateText}
          >
            {date}
          </Note>
        </View>
      </View>
      {notice && <Note tone="accent">{notice}</Note>}
      {isComparing && (
        <View style={style.stripLine}>
          <DayStrip {...day} />
          <Sky isDaytime={isDaytime} />
        </View>
      )}
    </>
  );
});

/** All that stands under a row's name and time. */
export const ClockDetails = ({ timeline }) => {
  const { instant, device, isComparing, start, end } = use(MomentContext);
  const face = clockFace({ timeline, instant, device, isComparing });
  return (
    <Facts
      isDevice={timeline === device.timeline}
      isComparing={isComparing}
      difference={face.difference}
      utcOffset={face.utcOffset}
      isDaylightTime={face.isDaylightTime}
      isDaytime={face.isDaytime}
      date={face.date}
      notice={face.notice}
      timeline={timeline}
      start={start}
      end={end}
      phase={phaseAt(timeline.wallAt(instant))}
    />
  );
};
