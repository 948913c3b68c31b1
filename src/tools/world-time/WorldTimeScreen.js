import { router, useFocusEffect } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/feedback/EmptyState";
import { Screen } from "../../ui/frame/Screen";
import { useColumn } from "../../ui/frame/useColumn";
import { GestureArea, SortableList } from "../../ui/gestures";
import { Note, Text } from "../../ui/Text";
import { useClock } from "../../ui/useClock";
import { clockFace } from "./clockFace";
import { ComparePanel } from "./ComparePanel";
import { cityIn, currentName } from "./rules/zoneNames";
import { savedZones } from "./savedZones";
import { showMoment } from "./shownMoment";
import { spotlight, useSpotlight } from "./spotlight";
import { useStyle } from "./WorldTimeScreen.style";
import { moveZone } from "./zoneActions";
import { ZoneRow } from "./ZoneRow";

const FIRST_ROWS = 8;
const SETTLING_TIME = 250;
const SPOTLIGHT_TIME = 2500;

const openPicker = () => router.navigate("/world-time/add");

const renderZone = ({ item }) => <ZoneRow zone={item} />;

const ZoneList = memo(function ZoneList({ zones, list }) {
  const lit = useSpotlight();

  useFocusEffect(
    useCallback(() => {
      if (!lit) return undefined;
      const timers = [
        setTimeout(() => list.current?.reveal(lit.id), SETTLING_TIME),
        setTimeout(() => spotlight(null), SPOTLIGHT_TIME),
      ];
      return () => timers.forEach(clearTimeout);
    }, [lit, list]),
  );

  return (
    <GestureArea>
      <SortableList
        firstCount={lit ? zones.length : FIRST_ROWS}
        ref={list}
        data={zones}
        renderItem={renderZone}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={200}
        overDrag="vertical"
        activeItemScale={1.02}
        onMove={moveZone}
      />
    </GestureArea>
  );
});

const DeviceTime = ({ moment: { instant, device, isNow } }) => {
  const style = useStyle();
  const { date, time, utcOffset } = clockFace({
    timeline: device.timeline,
    instant,
    device,
  });
  // Such a name says nothing, or has its sign reversed.
  const hasCity = /^(?!Etc\/).+\//.test(currentName(device.zone));
  const place = hasCity ? ` (${cityIn(currentName(device.zone))})` : "";
  return (
    <View style={style.here}>
      {!isNow && (
        <Text bold small style={style.badge}>
          Not now
        </Text>
      )}
      <Note testID="device-time" style={style.hereText}>
        {`Here${place}: `}
        <Text bold small>{`${date}, ${time}`}</Text>
        {` · ${utcOffset}`}
      </Note>
    </View>
  );
};

const Clocks = () => {
  const { padding } = useColumn();
  const zones = savedZones.useValue();
  const isLoading = savedZones.useIsLoading();
  const { now, device } = useClock();
  const [chosen, setCompared] = useState(null);
  // With no rows there is no panel, and so no way back to now.
  const compared = zones.length > 0 ? chosen : null;
  const moment = useMemo(
    () => ({ instant: compared ?? now, device, isNow: compared === null }),
    [compared, now, device],
  );
  const list = useRef(null);
  const [isSliding, setIsSliding] = useState(false);

  useLayoutEffect(
    () => showMoment(moment, isSliding ? list.current?.inSight() : undefined),
    [moment, isSliding],
  );

  return (
    <>
      <View style={padding}>
        <DeviceTime moment={moment} />
        {zones.length === 0 && !isLoading && (
          <EmptyState icon={Globe} message="Add a city to compare times.">
            <Button
              look="outlined"
              label="Choose a city"
              onPress={openPicker}
            />
          </EmptyState>
        )}
      </View>
      {zones.length > 0 && (
        <>
          <ZoneList zones={zones} list={list} />
          <View style={padding}>
            <ComparePanel
              moment={moment}
              onChange={setCompared}
              onSliding={setIsSliding}
            />
          </View>
        </>
      )}
    </>
  );
};

export const WorldTimeScreen = () => (
  <Screen
    title="World time"
    bare
    actions={<Button testID="zone-add" label="Add" onPress={openPicker} />}
  >
    <Clocks />
  </Screen>
);
