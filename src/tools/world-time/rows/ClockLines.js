import { memo, use } from "react";
import { View } from "react-native";
import { formatTime } from "../../../time/wallTime";
import { Moon, Sun } from "../../../ui/icons";
import { Note, Text } from "../../../ui/Text";
import { useColors } from "../../../ui/theme";
import { clockFace, isDaytime } from "../clockFace";
import { weekendOf } from "../rules/weekends";
import { phaseAt } from "./dayBands";
import { DayScrub, DayStrip } from "./DayStrip";
import { MomentContext } from "./MomentContext";
import { useStyle } from "./ZoneRow.style";

const Sky = memo(function Sky({ isDay }) {
  const Icon = isDay ? Sun : Moon;
  return (
    <View role="img" aria-label={isDay ? "Day" : "Night"}>
      <Icon size={14} color={useColors().quiet} />
    </View>
  );
});

export const ClockTime = ({ timeline, testID }) => {
  const style = useStyle();
  const { instant, device, isComparing, panelTimeline } = use(MomentContext);
  const wall = timeline.wallAt(instant);
  const [figures, period] = formatTime(wall, device.uses24Hours).split(" ");
  const tone = isComparing ? "accent" : undefined;
  // The device's zone is the panel's until another is chosen, which needs no mark.
  const isMarked =
    timeline === panelTimeline && (isComparing || timeline !== device.timeline);
  return (
    <View style={[style.clock, isComparing && period && style.roomForTime]}>
      <Sky isDay={isDaytime(wall)} />
      <Text
        testID={testID}
        bold
        figures
        tone={tone}
        style={[
          style.time,
          isComparing && style.comparedTime,
          isMarked && style.marked,
        ]}
      >
        {figures}
        {period && (
          <Text bold tone={tone} style={style.period}>{` ${period}`}</Text>
        )}
      </Text>
    </View>
  );
};

const Facts = memo(function Facts({
  isDevice,
  isComparing,
  difference,
  utcOffset,
  isDaylightTime,
  date,
  notice,
  ...day
}) {
  const style = useStyle();
  const size = isComparing && style.comparedFact;
  const roomForDate = { "−": style.roomBehind, "+": style.roomAhead };
  const facts = (
    <View style={style.line}>
      <Note style={size}>
        {!isDevice && (
          <Note testID="zone-offset" style={size}>
            {difference}
          </Note>
        )}
        {isDevice ? utcOffset : ` · ${utcOffset}`}
        {isDaylightTime && (
          <Note bold tone="accent" style={size}>
            {" · DST"}
          </Note>
        )}
      </Note>
      <Note
        testID={isDevice ? undefined : "zone-date"}
        style={[style.date, size, isComparing && roomForDate[difference[0]]]}
      >
        {date}
      </Note>
    </View>
  );
  const lastLine = notice ? (
    <Note tone="accent" style={size}>
      {notice}
    </Note>
  ) : (
    facts
  );

  // A strip is too thin for a thumb. So it takes drags from the line above it,
  // and from the top edge of the next row, which lies just under it.
  return (
    <>
      {notice && facts}
      {isComparing ? (
        <>
          <DayScrub start={day.start} end={day.end} style={style.stripArea}>
            {lastLine}
            <DayStrip {...day} />
          </DayScrub>
          {!isDevice && (
            <DayScrub start={day.start} end={day.end} style={style.topEdge} />
          )}
        </>
      ) : (
        lastLine
      )}
    </>
  );
});

/** All that stands under a row's name and time. */
export const ClockDetails = ({ ianaZone, timeline }) => {
  const { instant, device, isComparing, start, end } = use(MomentContext);
  const face = clockFace({ timeline, instant, device, isComparing });
  const weekend = weekendOf(ianaZone);
  return (
    <Facts
      isDevice={timeline === device.timeline}
      isComparing={isComparing}
      difference={face.difference}
      utcOffset={face.utcOffset}
      isDaylightTime={face.isDaylightTime}
      date={face.date}
      notice={face.notice}
      timeline={timeline}
      weekend={weekend}
      start={start}
      end={end}
      phase={phaseAt(timeline.wallAt(instant), weekend)}
    />
  );
};
