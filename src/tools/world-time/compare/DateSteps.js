import { AccessibilityInfo, View } from "react-native";
import { DAY, dayOf, formatShortDate } from "../../../time/wallTime";
import { Button } from "../../../ui/Button";
import { FAULTS } from "./chosenTime";
import { useStyle } from "./ComparePanel.style";

const STEPS = [
  { testID: "step-week-back", label: "−1 week", days: -7 },
  { testID: "step-day-back", label: "−1 day", days: -1 },
  { testID: "step-day", label: "+1 day", days: 1 },
  { testID: "step-week", label: "+1 week", days: 7 },
];

/** Moves a `wall` time by whole days, so that its clock reads the same. */
export const DateSteps = ({ wall, onChange }) => {
  const style = useStyle();
  const step = (days) => {
    const next = wall + days * DAY;
    onChange(next);
    AccessibilityInfo.announceForAccessibility(formatShortDate(next));
  };

  return (
    <View style={style.line}>
      {STEPS.map(({ testID, label, days }) => (
        <Button
          key={testID}
          testID={testID}
          label={label}
          repeats
          disabled={Boolean(FAULTS.date(dayOf(wall + days * DAY)))}
          style={style.step}
          onPress={() => step(days)}
        />
      ))}
    </View>
  );
};
