import { router } from "expo-router";
import { ScrollView, View } from "react-native";
import { useIsLoading, useStored } from "../../state/storage";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/feedback/EmptyState";
import { ToastArea } from "../../ui/feedback/ToastArea";
import { Screen } from "../../ui/frame/Screen";
import { useColumn } from "../../ui/frame/useColumn";
import { SortableList } from "../../ui/gestures";
import { Globe } from "../../ui/icons";
import { ComparePanel } from "./compare/ComparePanel";
import { useComparison } from "./compare/useComparison";
import { StripKey } from "./rows/DayStrip";
import { DeviceRow } from "./rows/DeviceRow";
import { MomentContext } from "./rows/MomentContext";
import { ZoneRow } from "./rows/ZoneRow";
import { savedZones } from "./savedZones";
import { useLitId } from "./spotlight";
import { useLayout } from "./useLayout";
import { moveZone } from "./zoneActions";

const WIDEST_SIDEWAYS = 900;

const openPicker = () => router.navigate("/world-time/add");

const NoZones = () => (
  <EmptyState icon={Globe} message="Add a city to compare times.">
    <Button look="outlined" label="Choose a city" onPress={openPicker} />
  </EmptyState>
);

const ZoneList = ({ zones, device, isComparing, onChoose, layout }) => {
  const isLoading = useIsLoading(savedZones);
  const litId = useLitId();
  const renderZone = ({ item }) => (
    <ZoneRow zone={item} isLit={item.id === litId} onChoose={onChoose} />
  );
  const isEmpty = zones.length === 0;
  const head = (
    <>
      {isComparing && <StripKey uses24Hours={device.uses24Hours} />}
      <DeviceRow device={device} onChoose={isEmpty ? undefined : onChoose} />
    </>
  );

  return (
    <>
      {layout.pinsDevice && <View style={layout.list}>{head}</View>}
      <SortableList
        data={zones}
        renderItem={renderZone}
        firstCount={layout.rowsInSight}
        revealId={litId}
        onMove={moveZone}
        header={!layout.pinsDevice && head}
        footer={isEmpty && !isLoading && <NoZones />}
        contentStyle={layout.list}
      />
    </>
  );
};

const Clocks = ({ maxWidth }) => {
  const zones = useStored(savedZones);
  const comparison = useComparison(zones);
  const { moment, chooseZone } = comparison;
  const hasPanel = zones.length > 0;
  const layout = useLayout({ maxWidth, hasPanel });

  return (
    <View style={layout.body}>
      <View style={layout.listColumn}>
        <MomentContext value={moment}>
          <ZoneList
            zones={zones}
            device={moment.device}
            isComparing={moment.isComparing}
            onChoose={chooseZone}
            layout={layout}
          />
        </MomentContext>
        <ToastArea style={layout.toasts} />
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
