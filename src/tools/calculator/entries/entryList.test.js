import * as fc from "fast-check";
import { holds } from "../../../../test/property";
import { without } from "../../../state/records";
import { MAX_ENTRIES, withNewest, withRestored } from "./entryList";

const full = (isNamed) =>
  Array.from({ length: MAX_ENTRIES }, (_, id) => ({
    id,
    name: isNamed(id) ? `n${id}` : "",
  }));

const lost = (before, after) =>
  before.filter((entry) => !after.includes(entry)).map(({ id }) => id);

const NEW = { id: "new", name: "" };

test("the oldest unnamed entry goes first, and the oldest of all only if every one is named", () => {
  const some = full((id) => id > 196);
  expect(lost(some, withNewest(some, NEW))).toEqual([196]);
  const all = full(() => true);
  expect(lost(all, withNewest(all, NEW))).toEqual([199]);
});

test("an undone delete returns to its place in a full list, and pushes out no named entry", () => {
  holds(
    [fc.nat(MAX_ENTRIES - 1), fc.nat(MAX_ENTRIES), fc.boolean()],
    (index, firstNamed, namesNew) => {
      const entries = full((id) => id >= firstNamed);
      const older = entries.slice(index + 1).map(({ id }) => id);
      const now = withNewest(without(entries, index), {
        id: -1,
        name: namesNew ? "new" : "",
      });
      const after = withRestored(now, entries[index], older);

      expect(after).toHaveLength(MAX_ENTRIES);
      expect(
        lost(
          now.filter(({ name }) => name),
          after,
        ),
      ).toEqual([]);
      expect(after.includes(entries[index])).toBe(
        now.some(({ name }) => !name),
      );
      expect(after).toEqual(after.toSorted((a, b) => a.id - b.id));
    },
    200,
  );
});
