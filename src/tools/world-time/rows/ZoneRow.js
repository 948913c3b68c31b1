import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Touchable } from "../../../ui/Button";
import { DragHandle, SwipeRow } from "../../../ui/gestures";
import { Note, Text } from "../../../ui/Text";
import { UNKNOWN_ZONE } from "../clockFace";
import { chooseZone } from "../compare/useComparison";
import { timelineOf } from "../rules/zoneRules";
import { deleteZone } from "../zoneActions";
import { ClockDetails, ClockTime } from "./ClockLines";
import { useStyle } from "./ZoneRow.style";

// A screen reader takes a row as one button, so the tap on its time is an action of it.
const ACTIONS = [{ name: "choose", label: "Enter a time in this zone" }];

/** A tap on its time makes it the panel's zone, and one elsewhere opens its details. */
export const ZoneRow = memo(function ZoneRow({ zone, isLit, isComparing }) {
  const style = useStyle();
  const timeline = timelineOf(zone.ianaZone);
  const choose = () => chooseZone(zone);
  const open = () =>
    router.navigate({ pathname: "/world-time/zone", params: { id: zone.id } });

  return (
    <View testID="zone-row" style={[style.row, isLit && style.lit]}>
      <DragHandle
        testID="zone-handle"
        accessible
        role="img"
        aria-label={`Drag to move ${zone.label}`}
        style={style.margin}
      >
        <View style={style.grip} />
      </DragHandle>
      <SwipeRow
        style={[
          style.face,
          isComparing && timeline && style.comparedFace,
          isLit && style.lit,
        ]}
        onPress={open}
        onDelete={() => deleteZone(zone)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "choose" && choose()
        }
      >
        <View style={style.line}>
          <Text
            testID="zone-label"
            bold
            style={[style.label, isComparing && style.comparedLabel]}
          >
            {zone.label}
          </Text>
          {timeline && (
            <Touchable
              role={undefined}
              accessible={false}
              tabIndex={-1}
              style={[style.timeBox, isComparing && style.comparedTimeBox]}
              onPress={choose}
            >
              <ClockTime testID="zone-time" timeline={timeline} />
            </Touchable>
          )}
        </View>
        {timeline ? (
          <ClockDetails ianaZone={zone.ianaZone} timeline={timeline} />
        ) : (
          <Note tone="danger">{UNKNOWN_ZONE}</Note>
        )}
      </SwipeRow>
      <View style={style.rule} />
    </View>
  );
});
