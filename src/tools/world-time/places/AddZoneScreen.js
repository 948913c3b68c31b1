import { Keyboard } from "react-native";
import { newId } from "../../../state/records";
import { formatUtcOffset } from "../../../time/offsets";
import { formatTime } from "../../../time/wallTime";
import { Screen } from "../../../ui/frame/Screen";
import { Option, SearchList } from "../../../ui/lists/SearchList";
import { LOAD_FAILED, loadOnce } from "../../../ui/platform/loadOnce";
import { useClock } from "../../../ui/useClock";
import { timelineOf } from "../rules/zoneRules";
import { savedZones } from "../savedZones";
import { addZone, toZoneList } from "../zoneActions";
import { holderOf, MAX_LABEL_LENGTH } from "../zoneList";

// The list of places is large, so it is loaded only here.
const search = loadOnce(() => import("./searchPlaces"));

const choose = ({ name, zone }) => {
  // The keyboard would cover a refusal.
  Keyboard.dismiss();
  if (
    addZone({
      id: newId(),
      ianaZone: zone,
      label: name.slice(0, MAX_LABEL_LENGTH),
    })
  )
    toZoneList();
};

export const AddZoneScreen = () => {
  const { loaded, hasFailed } = search.useLoaded();
  const { now, device } = useClock();
  const zones = savedZones.useValue();

  const renderPlace = (place) => {
    const timeline = timelineOf(place.zone);
    const holder = holderOf(zones, place.zone);
    const offset = timeline
      ? formatUtcOffset(timeline.offsetAt(now))
      : "Unknown to this device";
    return (
      <Option
        testID="zone-option"
        item={place}
        title={place.name}
        detail={[place.country?.name, offset].filter(Boolean).join(" · ")}
        mark={holder && `Listed as ${holder.label}`}
        figure={
          timeline && formatTime(timeline.wallAt(now), device.uses24Hours)
        }
        onChoose={choose}
      />
    );
  };

  const waiting = hasFailed ? LOAD_FAILED : "Loading places…";

  return (
    <Screen title="Add a city" parent="/world-time" bare>
      <SearchList
        testID="zone-search"
        label="City, country, abbreviation or offset"
        search={(query, limit) =>
          loaded?.searchPlaces({ query, now, limit }) ?? []
        }
        renderOption={renderPlace}
        onChoose={choose}
        emptyMessage={
          loaded
            ? "No place matches. Try a larger city nearby, or the country."
            : waiting
        }
      />
    </Screen>
  );
};
