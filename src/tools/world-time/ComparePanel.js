import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import { isDay } from "../../time/days";
import { formatTime } from "../../time/wallTime";
import { Button } from "../../ui/Button";
import { DateField } from "../../ui/fields/DateField";
import { useColumn } from "../../ui/frame/useColumn";
import { Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { daySteps, sameTimeOn, STEP } from "./daySteps";
import { useStyle } from "./WorldTimeScreen.style";

const [FIRST_DAY, LAST_DAY] = ["1973-01-01", "2099-12-31"];

const STEPS_BY_KEY = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -4,
  PageUp: 4,
  Home: -100,
  End: 100,
};

/** Picks the moment that the list shows. `onChange(null)` means now. */
export const ComparePanel = ({
  moment: { instant, device, isNow },
  onChange,
  onSliding,
}) => {
  const style = useStyle();
  const colors = useColors();
  const { isLow } = useColumn();
  const { timeline } = device;
  const { day, start, count, step } = daySteps({ timeline, instant });
  const time = formatTime(timeline.wallAt(instant), device.uses24Hours);
  // A date that is half typed or out of range stays in the field and moves nothing.
  const [unusedDay, setUnusedDay] = useState();

  const show = (next) => {
    setUnusedDay(undefined);
    onChange(next);
  };
  const showStep = (next) =>
    show(start + Math.min(Math.max(next, 0), count - 1) * STEP);
  const showDay = (next) =>
    isDay(next) && next >= FIRST_DAY && next <= LAST_DAY
      ? show(sameTimeOn({ timeline, instant, day: next }))
      : setUnusedDay(next);

  return (
    <View
      style={[style.panel, isLow && style.lowPanel, !isNow && style.comparing]}
    >
      <View style={[style.controls, isLow && style.lowControls]}>
        <DateField
          compact
          label="Compare another date"
          field={{
            name: "date",
            text: unusedDay ?? day,
            error: unusedDay && "Years 1973 to 2099.",
            onChange: showDay,
          }}
        />
        <Text bold figures style={style.time}>
          {time}
        </Text>
        <Button
          label="Now"
          disabled={isNow && unusedDay === undefined}
          onPress={() => show(null)}
        />
      </View>
      <Slider
        testID="compare-slider"
        style={style.slider}
        tapToSeek
        step={1}
        maximumValue={count - 1}
        value={step}
        onValueChange={showStep}
        onSlidingStart={() => onSliding(true)}
        onSlidingComplete={() => onSliding(false)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.quiet}
        thumbTintColor={colors.accent}
        accessibilityLabel="Compare another time"
        accessibilityValue={{ text: time }}
        // The slider has no keys and no spoken value of its own in a browser.
        tabIndex={0}
        aria-valuemin={0}
        aria-valuemax={count - 1}
        aria-valuenow={step}
        aria-valuetext={time}
        onKeyDown={({ key }) =>
          key in STEPS_BY_KEY && showStep(step + STEPS_BY_KEY[key])
        }
      />
    </View>
  );
};
