import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { ScrollView, View } from "react-native";
import { drafts } from "../../state/drafts";
import { useIsLoading, useStored } from "../../state/storage";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/feedback/EmptyState";
import { ToastArea } from "../../ui/feedback/ToastArea";
import { Screen } from "../../ui/frame/Screen";
import { useColumn } from "../../ui/frame/useColumn";
import { GestureArea, SortableList } from "../../ui/gestures";
import { Globe } from "../../ui/icons";
import { ComparePanel } from "./compare/ComparePanel";
import { useComparison } from "./compare/useComparison";
import { StripKey } from "./rows/DayStrip";
import { DeviceRow } from "./rows/DeviceRow";
import { MomentContext } from "./rows/MomentContext";
import { ZoneRow } from "./rows/ZoneRow";
import { savedZones } from "./savedZones";
import { useLitId } from "./spotlight";
import { TripOffer } from "./trip/TripOffer";
import { useLayout } from "./useLayout";
import { moveZone } from "./zoneActions";

const WIDEST_SIDEWAYS = 900;

const openPicker = () => router.navigate("/world-time/add");

const NoZones = () => (
  <EmptyState icon={Globe} message="Add a city to compare times.">
    <Button look="outlined" label="Choose a city" onPress={openPicker} />
  </EmptyState>
);

const ZoneList = ({ zones, device, isComparing, hasPanel, layout }) => {
  const isLoading = useIsLoading(savedZones);
  const litId = useLitId();
  const renderZone = ({ item }) => (
    <ZoneRow zone={item} isLit={item.id === litId} isComparing={isComparing} />
  );
  const head = (
    <>
      {isComparing && <StripKey uses24Hours={device.uses24Hours} />}
      <DeviceRow
        device={device}
        isComparing={isComparing}
        hasPanel={hasPanel}
      />
    </>
  );

  return (
    <>
      {layout.pinsDevice && (
        <GestureArea style={layout.list}>{head}</GestureArea>
      )}
      <SortableList
        data={zones}
        renderItem={renderZone}
        firstCount={layout.rowsInSight}
        revealId={litId}
        onMove={moveZone}
        header={!layout.pinsDevice && head}
        footer={zones.length === 0 && !isLoading && <NoZones />}
        contentStyle={layout.list}
      />
    </>
  );
};

const Clocks = ({ maxWidth }) => {
  const zones = useStored(savedZones);
  const comparison = useComparison(zones);
  // The panel answers a finger at once, and the rows follow as they have time.
  const moment = useDeferredValue(comparison.moment);
  const isLoading = [useIsLoading(savedZones), useIsLoading(drafts)];
  // The panel stays when the last row goes, so that Undo does not move.
  const [hasPanel, setHasPanel] = useState(false);
  if (!hasPanel && (zones.length > 0 || moment.isComparing)) setHasPanel(true);
  const layout = useLayout({ maxWidth, hasPanel });

  return (
    <View style={layout.body}>
      <View style={layout.listColumn}>
        <MomentContext value={moment}>
          <ZoneList
            zones={zones}
            device={moment.device}
            isComparing={moment.isComparing}
            hasPanel={hasPanel}
            layout={layout}
          />
        </MomentContext>
        {!isLoading.includes(true) && (
          <TripOffer
            zones={zones}
            here={moment.device.zone}
            instant={moment.instant}
            style={layout.messages}
          />
        )}
        <ToastArea style={layout.messages} />
      </View>
      {hasPanel && (
        <ScrollView
          alwaysBounceVertical={false}
          style={layout.panelScroller}
          contentContainerStyle={layout.panel}
        >
          <ComparePanel
            zones={zones}
            comparison={comparison}
            isNarrow={layout.isPanelNarrow}
          />
        </ScrollView>
      )}
    </View>
  );
};

export const WorldTimeScreen = () => {
  const maxWidth = useColumn().isLow ? WIDEST_SIDEWAYS : undefined;
  return (
    <Screen
      title="World time"
      bare
      placesToasts
      maxWidth={maxWidth}
      actions={<Button testID="zone-add" label="Add" onPress={openPicker} />}
    >
      <Clocks maxWidth={maxWidth} />
    </Screen>
  );
};
