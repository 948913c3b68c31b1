import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { newId } from "../../state/records";
import { showTime } from "../../time/wallTime";
import { Screen } from "../../ui/Screen";
import { Option, SearchList } from "../../ui/SearchList";
import { useClock } from "../../ui/useClock";
import { showUtcOffset } from "./clockFace";
import { addZone, savedZones, toZoneList } from "./savedZones";
import { holderOf, MAX_LABEL_LENGTH } from "./zoneList";
import { timelineOf } from "./zoneRules";

/** The search over the list of places, which is large and so is loaded only here. */
const useSearch = () => {
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    import("./searchPlaces").then(setLoaded, () =>
      setLoaded({ hasFailed: true }),
    );
  }, []);
  return loaded;
};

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
  const { searchPlaces, hasFailed } = useSearch();
  const { now, device } = useClock();
  const zones = savedZones.useValue();

  const renderPlace = (place) => {
    const timeline = timelineOf(place.zone);
    const holder = holderOf(zones, place.zone);
    const offset = timeline
      ? showUtcOffset(timeline.offsetAt(now))
      : "Unknown to this device";
    return (
      <Option
        testID="zone-option"
        item={place}
        title={place.name}
        detail={[place.country?.name, offset].filter(Boolean).join(" · ")}
        mark={holder && `Listed as ${holder.label}`}
        figure={timeline && showTime(timeline.wallAt(now), device.uses24Hours)}
        onChoose={choose}
      />
    );
  };

  const waiting = hasFailed
    ? "Couldn't load the places. Go online and open the app again."
    : "Loading places…";

  return (
    <Screen title="Add a city" parent="/world-time" bare>
      <SearchList
        testID="zone-search"
        label="City, country, abbreviation or offset"
        search={(query) => searchPlaces?.({ query, now }) ?? []}
        renderOption={renderPlace}
        onChoose={choose}
        emptyMessage={
          searchPlaces
            ? "No place matches. Try a larger city nearby, or the country."
            : waiting
        }
      />
    </Screen>
  );
};
