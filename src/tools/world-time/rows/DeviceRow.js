import { View } from "react-native";
import { Touchable } from "../../../ui/Button";
import { MapPin } from "../../../ui/icons";
import { Text } from "../../../ui/Text";
import { useColors } from "../../../ui/theme";
import { placeOfHere } from "../rules/zoneNames";
import { ClockDetails, ClockTime } from "./ClockLines";
import { useStyle } from "./ZoneRow.style";

/** The device's own clock. It can be tapped while there is a panel to `onChoose` it for. */
export const DeviceRow = ({ device: { zone, timeline }, onChoose }) => {
  const style = useStyle();
  const colors = useColors();
  const Frame = onChoose ? Touchable : View;
  return (
    <Frame
      testID="device-time"
      style={style.row}
      onPress={onChoose && (() => onChoose())}
    >
      <View style={style.margin}>
        <MapPin size={18} color={colors.accent} />
      </View>
      <View style={[style.face, style.deviceFace]}>
        <View style={style.line}>
          <Text bold style={style.label}>
            Here<Text tone="quiet">{placeOfHere(zone)}</Text>
          </Text>
          <View style={style.timeBox}>
            <ClockTime timeline={timeline} />
          </View>
        </View>
        <ClockDetails timeline={timeline} />
      </View>
      <View style={style.rule} />
    </Frame>
  );
};
