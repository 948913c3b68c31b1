import * as fc from "fast-check";
import { holds } from "../../../test/property";
import { ZONES } from "./places/placeIndex";
import {
  ALREADY_LISTED,
  LIST_FULL,
  refusalOf,
  withoutZone,
  withZone,
  withZoneMoved,
} from "./zoneList";

const NAMES = ZONES.slice(0, 45).map(({ zone }) => zone);
const listOf = (names) =>
  names.reduce(
    (zones, ianaZone) => withZone(zones, { id: ianaZone, ianaZone }),
    [],
  );

test("old names are duplicates, and zones that only share rules are not", () => {
  const zones = listOf(["Asia/Kolkata", "America/New_York", "Europe/Berlin"]);
  expect(
    ["Asia/Calcutta", "US/Eastern", "Europe/Oslo"].map((name) =>
      refusalOf(zones, name),
    ),
  ).toEqual([
    { message: ALREADY_LISTED, holder: zones[0] },
    { message: ALREADY_LISTED, holder: zones[1] },
    undefined,
  ]);
});

test("the 31st is refused", () => {
  expect(refusalOf(listOf(NAMES.slice(0, 30)), NAMES[30])).toEqual({
    message: LIST_FULL,
  });
});

test("any run of add, move, delete and undo keeps the list unique, in order and within 30", () => {
  const action = fc.tuple(
    fc.constantFrom("add", "add", "add", "move", "delete", "undo"),
    fc.nat(44),
    fc.nat(31),
  );
  holds(
    [fc.array(action, { maxLength: 200, size: "max" })],
    (actions) => {
      let zones = [];
      const model = [];
      const deleted = [];
      const insert = (zone, index) => {
        zones = withZone(zones, zone);
        if (model.length < 30 && !model.includes(zone.ianaZone))
          model.splice(index, 0, zone.ianaZone);
      };
      actions.forEach(([kind, a, b], id) => {
        const zone = zones[a % zones.length];
        if (kind === "add") insert({ id, ianaZone: NAMES[a] }, model.length);
        if (kind === "undo" && deleted.length > 0)
          insert(deleted.at(-1), deleted.pop().position);
        if (kind === "delete" && zone) {
          deleted.push(zone);
          zones = withoutZone(zones, zone.id);
          model.splice(zone.position, 1);
        }
        if (kind === "move" && zone) {
          zones = withZoneMoved(zones, zone.id, b);
          if (b < model.length)
            model.splice(b, 0, ...model.splice(zone.position, 1));
        }
      });
      expect(
        zones.map(({ ianaZone, position }) => [ianaZone, position]),
      ).toEqual(model.map((name, index) => [name, index]));
    },
    200,
  );
});
