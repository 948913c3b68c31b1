import { memo } from "react";
import { Dropdown } from "../../../ui/fields/Dropdown";

const HERE = { value: "here", label: "Here" };
const LONGEST_BRIEF = 14;

const optionOf = ({ ianaZone, label }) => {
  const letters = [...label];
  const brief = letters.length > LONGEST_BRIEF && {
    text: `${letters.slice(0, LONGEST_BRIEF - 1).join("")}…`,
  };
  return { value: ianaZone, label, ...(brief && { brief }) };
};

/** Chooses one of the `zones`, or none for the device's own. */
export const ZoneChoice = memo(function ZoneChoice({ zones, zone, onChange }) {
  return (
    <Dropdown
      label="Time in"
      field={{
        name: "zone",
        value: zone?.ianaZone ?? HERE.value,
        options: [HERE, ...zones.map(optionOf)],
        onChange: (name) =>
          onChange(zones.find(({ ianaZone }) => ianaZone === name)),
      }}
    />
  );
});
