// The parts of a row that follow the moment. It reaches them by context, so
// that a tick or a slider step renders nothing else.
import { createContext, memo, use } from "react";
import { View } from "react-native";
import { formatTime } from "../../../time/wallTime";
import { Note, Text } from "../../../ui/Text";
import { useColors } from "../../../ui/theme";
import { clockFace } from "../clockFace";
import { DayStrip } from "./DayStrip";
import { Sky } from "./Sky";
import { useStyle } from "./ZoneRow.style";

export const MomentContext = createContext(null);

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
      style={isMarked ? style.markedTime : style.time}
    >
      {figures}
      {period && (
        <Text bold tone={tone} style={style.period}>{` ${period}`}</Text>
      )}
    </Text>
  );
};

const Facts = memo(function Facts({
  isDevice,
  difference,
  utcOffset,
  isDaylightTime,
  isDaytime,
  date,
  notice,
}) {
  const style = useStyle();
  const colors = useColors();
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
        <View style={style.date}>
          <Sky
            label={isDaytime ? "Day" : "Night"}
            isDaytime={isDaytime}
            size={14}
            color={colors.quiet}
          />
          <Note
            testID={isDevice ? undefined : "zone-date"}
            style={style.dateText}
          >
            {date}
          </Note>
        </View>
      </View>
      {notice && <Note tone="accent">{notice}</Note>}
    </>
  );
});

/** All that stands under a row's name and time. */
export const ClockDetails = ({ timeline }) => {
  const moment = use(MomentContext);
  const { instant, device, isComparing } = moment;
  const { time, ...facts } = clockFace({
    timeline,
    instant,
    device,
    isComparing,
  });
  return (
    <>
      <Facts isDevice={timeline === device.timeline} {...facts} />
      {isComparing && <DayStrip timeline={timeline} moment={moment} />}
    </>
  );
};
