import { useEffect, useState } from "react";
import { View } from "react-native";
import { newId } from "../../../state/records";
import { Button, IconButton } from "../../../ui/Button";
import { X } from "../../../ui/icons";
import { Text } from "../../../ui/Text";
import { RADIUS, themed } from "../../../ui/theme";
import { currentName } from "../rules/zoneNames";
import { timelineOf } from "../rules/zoneRules";
import { addZone } from "../zoneActions";
import { labelOfZone } from "../zoneLabel";
import { holderOf } from "../zoneList";
import { setLastZone, useLastZone } from "./lastZone";

const useStyle = themed((colors) => ({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.accent,
  },
  words: { flex: 1, paddingLeft: 10, paddingVertical: 4 },
  add: { maxWidth: "45%" },
}));

/**
 * Offers to add the zone that the device has left for `here`. It is made once,
 * and stands until it is answered or the screen closes.
 */
export const TripOffer = ({ zones, here, instant, style: own }) => {
  const style = useStyle();
  const last = useLastZone();
  const [left, setLeft] = useState();

  const missing = [last, left].find(
    (zone) =>
      zone &&
      currentName(zone) !== currentName(here) &&
      !holderOf(zones, zone) &&
      timelineOf(zone),
  );
  if (missing !== left) setLeft(missing);
  useEffect(() => setLastZone(here), [here]);

  if (!left) return null;
  const label = labelOfZone(left, timelineOf(left).offsetAt(instant));
  return (
    <View style={own}>
      <View testID="trip-offer" style={style.offer}>
        <Text small role="alert" aria-live="polite" style={style.words}>
          Your time zone has changed.
        </Text>
        <Button
          label={`Add ${label}`}
          style={style.add}
          onPress={() =>
            addZone({ id: newId(), ianaZone: currentName(left), label })
          }
        />
        <IconButton
          icon={X}
          label="Dismiss"
          tone="quiet"
          size={20}
          onPress={() => setLeft(undefined)}
        />
      </View>
    </View>
  );
};
