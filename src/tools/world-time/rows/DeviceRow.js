import { View } from "react-native";
import { Touchable } from "../../../ui/Button";
import { MapPin } from "../../../ui/icons";
import { Text } from "../../../ui/Text";
import { useColors } from "../../../ui/theme";
import { chooseZone } from "../compare/useComparison";
import { placeOfHere } from "../rules/zoneNames";
import { ClockDetails, ClockTime } from "./ClockLines";
import { useStyle } from "./ZoneRow.style";

/** The device's own clock. Where the screen `hasPanel`, a tap makes it the panel's zone. */
export const DeviceRow = ({
  device: { zone, timeline },
  isComparing,
  hasPanel,
}) => {
  const style = useStyle();
  const colors = useColors();
  const Frame = hasPanel ? Touchable : View;
  return (
    <Frame
      testID="device-time"
      style={style.row}
      onPress={hasPanel ? () => chooseZone() : undefined}
    >
      <View style={style.margin}>
        <MapPin size={18} color={colors.accent} />
      </View>
      <View
        style={[
          style.face,
          style.deviceFace,
          isComparing && style.comparedFace,
        ]}
      >
        <View style={style.line}>
          <Text bold style={[style.label, isComparing && style.comparedLabel]}>
            Here<Text tone="quiet">{placeOfHere(zone)}</Text>
          </Text>
          <View style={[style.timeBox, isComparing && style.comparedTimeBox]}>
            <ClockTime timeline={timeline} />
          </View>
        </View>
        <ClockDetails ianaZone={zone} timeline={timeline} />
      </View>
      <View style={style.rule} />
    </Frame>
  );
};
