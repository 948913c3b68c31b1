import { decode, encode } from "./envelope";
import { listOf, recordOf, text } from "./shapes";

const FORMAT = {
  initial: [],
  shape: listOf(recordOf({ id: text, name: text })),
  migrations: [
    (ids) => ids.map((id) => ({ id })),
    (records) => records.map((record) => ({ ...record, name: "" })),
  ],
};

const read = (version, data) =>
  decode(JSON.stringify({ version, data }), FORMAT);

test("each older version goes through the migrations after it, and no others", () => {
  const opened = (name) => ({ value: [{ id: "a", name }], isDamaged: false });
  expect([
    read(1, ["a"]),
    read(2, [{ id: "a" }]),
    read(3, [{ id: "a", name: "Rent" }]),
    read(4, []),
  ]).toEqual([opened(""), opened(""), opened("Rent"), { isNewer: true }]);
});

test("an entity's version follows its own migrations", () => {
  expect([encode(7, FORMAT), encode(7, { migrations: [] })]).toEqual([
    '{"version":3,"data":7}',
    '{"version":1,"data":7}',
  ]);
});

test.each([
  [1, null],
  [0, []],
  [1.5, []],
  ["1", []],
])("version %p with %p is damaged", (version, data) => {
  expect(read(version, data)).toEqual({ value: [], isDamaged: true });
});
