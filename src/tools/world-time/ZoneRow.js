import { router } from "expo-router";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { memo } from "react";
import { View } from "react-native";
import { DragHandle, SwipeRow } from "../../ui/gestures";
import { Note, Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { clockFace } from "./clockFace";
import { timelineOf } from "./rules/zoneRules";
import { useIsAsleep, useMomentAt } from "./shownMoment";
import { useSpotlight } from "./spotlight";
import { deleteZone } from "./zoneActions";
import { useStyle } from "./ZoneRow.style";

export const UNKNOWN_ZONE = "This device does not know this time zone.";

const Sky = memo(function Sky({ isDaytime }) {
  const Icon = isDaytime ? Sun : Moon;
  return (
    <View role="img" aria-label={isDaytime ? "Day" : "Night"}>
      <Icon size={14} color={useColors().quiet} />
    </View>
  );
});

const Details = memo(function Details({
  difference,
  utcOffset,
  isDaylightTime,
  isDaytime,
  date,
  notice,
}) {
  const style = useStyle();
  return (
    <>
      <View style={style.line}>
        <Note>
          <Note testID="zone-offset">{difference}</Note>
          {` · ${utcOffset}`}
          {isDaylightTime && (
            <Note bold tone="accent">
              {" "}
              · DST
            </Note>
          )}
        </Note>
        <View style={style.date}>
          <Sky isDaytime={isDaytime} />
          <Note testID="zone-date">{date}</Note>
        </View>
      </View>
      {notice && <Note tone="accent">{notice}</Note>}
    </>
  );
});

const Clock = ({ timeline, label, position }) => {
  const style = useStyle();
  const moment = useMomentAt(position);
  // The list hands over its first moment just after its first render.
  if (!moment) return null;
  const { instant, device, isNow } = moment;
  const { time, ...details } = clockFace({ timeline, instant, device });
  const [figures, period] = time.split(" ");
  const tone = isNow ? undefined : "accent";
  return (
    <>
      <View style={style.line}>
        {label}
        <Text testID="zone-time" bold figures tone={tone} style={style.time}>
          {figures}
          {period && (
            <Text bold tone={tone} style={style.period}>{` ${period}`}</Text>
          )}
        </Text>
      </View>
      <Details {...details} />
    </>
  );
};

const RowFrame = ({ position, isLit, children }) => {
  const style = useStyle();
  const isAsleep = useIsAsleep(position);
  return (
    <View
      testID="zone-row"
      style={[style.row, isLit && style.lit, isAsleep && style.asleep]}
    >
      {children}
    </View>
  );
};

export const ZoneRow = memo(function ZoneRow({ zone }) {
  const style = useStyle();
  const colors = useColors();
  const isLit = useSpotlight((lit) => lit?.id === zone.id);
  const timeline = timelineOf(zone.ianaZone);
  const label = (
    <Text
      testID="zone-label"
      bold
      style={timeline ? style.label : style.soleLabel}
    >
      {zone.label}
    </Text>
  );

  const open = ({ nativeEvent } = {}) => {
    // In a browser, the second half of a double tap in the picker lands here.
    if (nativeEvent?.detail > 1) return;
    router.navigate({ pathname: "/world-time/zone", params: { id: zone.id } });
  };

  return (
    <RowFrame position={zone.position} isLit={isLit}>
      <DragHandle style={style.handle}>
        <View
          testID="zone-handle"
          accessible
          role="img"
          aria-label={`Drag to move ${zone.label}`}
          style={style.grip}
        >
          <GripVertical size={20} color={colors.quiet} />
        </View>
      </DragHandle>
      <SwipeRow
        style={[style.face, isLit && style.lit]}
        onPress={open}
        onDelete={() => deleteZone(zone)}
      >
        {timeline ? (
          <Clock timeline={timeline} label={label} position={zone.position} />
        ) : (
          <>
            {label}
            <Note tone="danger">{UNKNOWN_ZONE}</Note>
          </>
        )}
      </SwipeRow>
      <View style={style.rule} />
    </RowFrame>
  );
});
