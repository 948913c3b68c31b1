import { memo, use } from "react";
import { Pressable, View } from "react-native";
import { Scrub } from "../../../ui/gestures";
import { Note, Text } from "../../../ui/Text";
import { instantAlong } from "../compare/daySteps";
import { chooseInstant } from "../compare/useComparison";
import { dayBands, HOURS } from "./dayBands";
import { useStyle } from "./DayStrip.style";
import { MomentContext } from "./MomentContext";

const PHASE_NAMES = { night: "Night", awake: "Awake", working: "Working" };

const percentOf = (length, { start, end }) =>
  `${Math.min((100 * length) / (end - start), 100)}%`;

const Bands = memo(function Bands(day) {
  const style = useStyle();
  return (
    <View style={style.bands}>
      <View style={style.night} />
      {dayBands(day).map(({ phase, from, to }) => (
        <View
          key={phase + from}
          testID={`band-${phase}`}
          style={[
            style[phase],
            style.band,
            {
              left: percentOf(from - day.start, day),
              width: percentOf(to - from, day),
            },
          ]}
        />
      ))}
    </View>
  );
});

const Mark = () => {
  const moment = use(MomentContext);
  const left = percentOf(moment.instant - moment.start, moment);
  return <View testID="day-mark" style={[useStyle().mark, { left }]} />;
};

/** A zone's night, waking and working hours from `start` to `end`, with the chosen moment, which is in `phase`. */
export const DayStrip = ({ phase, ...day }) => (
  <View
    testID="day-strip"
    role="img"
    aria-label={PHASE_NAMES[phase]}
    style={useStyle().strip}
  >
    <Bands {...day} />
    <Mark />
  </View>
);

/** A view as wide as a strip, on which a sideways drag moves the time. */
export const DayScrub = ({ start, end, ...props }) => (
  <Scrub
    {...props}
    onScrub={(share) => chooseInstant(instantAlong({ start, end }, share))}
  />
);

/** Says that the list is not at now, and what the strips' three heights mean. */
export const StripKey = ({ uses24Hours }) => {
  const style = useStyle();
  const hours = HOURS.working.map((hour) => (uses24Hours ? hour : hour % 12));
  return (
    // It takes taps and does nothing, or a browser would pass them to the row below.
    <Pressable accessible={false} tabIndex={-1} style={style.key}>
      <Text bold tone="accent" style={style.status}>
        Not the current time
      </Text>
      <View style={style.entries}>
        {Object.entries(PHASE_NAMES).map(([phase, name]) => (
          <View key={phase} style={style.keyEntry}>
            <View style={[style[phase], style.sample]} />
            <Note style={style.keyName}>
              {phase === "working" ? `Work ${hours.join("–")}` : name}
            </Note>
          </View>
        ))}
      </View>
    </Pressable>
  );
};
