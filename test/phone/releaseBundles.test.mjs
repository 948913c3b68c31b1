// The iOS and Android release bundles, on the stand-in host.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { EVERYDAY, NOW, ROUTES, TOOL_IDS } from "../../e2e/stores.mjs";
import { bundleOf, PLATFORMS } from "../../scripts/phone-bundles.mjs";
import { diskWith, launcherOf } from "./engines.mjs";

const SETTLED = 2000;
const TWENTY_FOUR = "1 2 plus 3 times 4 equals";

let phone;

const tap = async (view) => {
  await phone.tap(view);
  await phone.wait(SETTLED);
};
const open = (tool) => tap(phone.byId(`tile-${tool}`));
const back = () => tap(phone.byLabel("Back"));

const key = (id) => phone.byId(`key-${id}`);

const press = async (keys) => {
  for (const id of keys.split(" ")) await tap(key(id));
};

/** Ways to press the keys with these ids, one after another. */
const TYPISTS = {
  "a mouse": async (ids) => {
    for (const id of ids) await phone.tap(key(id), { isMouse: true });
  },
  "touches that the system cancels": async (ids) => {
    for (const id of ids) await (await phone.press(key(id))).cancel();
  },
  "two thumbs that overlap": async (ids) => {
    let thumb;
    for (const id of ids) {
      const other = await phone.press(key(id));
      await thumb?.lift();
      thumb = other;
    }
    await thumb.lift();
  },
};

const pan = async (view, x, y, options) => {
  const finger = await phone.startPan(view, options);
  await finger.move(x, y);
  await finger.lift();
  await phone.wait(SETTLED);
};

const textOf = (id) => phone.textOf(phone.byId(id));
const textsOf = (id) => Array.from(phone.allById(id), phone.textOf);
const valuesOf = (id) => Array.from(phone.allById(id), (it) => it.props.text);
const expression = () => textOf("expression").replace(/\s/g, "");

const title = () =>
  phone.textOf(
    phone.findAll(({ props }) =>
      /^head(er|ing)$/.test(props.role ?? props.accessibilityRole),
    )[0],
  );

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const launch = launcherOf(bundleOf(platform));

    const start = async (disk = {}, route) => {
      phone = await launch({ platform, disk, route, now: NOW });
      await phone.wait(SETTLED);
    };

    test("opens every tool from its tile, and comes back", async () => {
      await start();
      assert.equal(phone.allById(/^tile-/).length, TOOL_IDS.length);
      for (const tool of TOOL_IDS) {
        await open(tool);
        assert.notEqual(title(), "Calculators", tool);
        await back();
        assert.equal(title(), "Calculators", tool);
      }
    });

    test("opens on the calculator if it is set to, unless a link names a tool", async () => {
      const disk = diskWith({ settings: { opensOnCalculator: true } });
      await start(disk);
      assert.equal(title(), "Calculator");
      await back();
      assert.equal(title(), "Calculators");
      await start(disk, "tip");
      assert.equal(title(), "Tip");
    });

    test("opens every route from a link, each as a screen of its own", async () => {
      const titles = new Set();
      for (const route of ["no-such-route", ...ROUTES]) {
        await start(diskWith(EVERYDAY), route);
        assert.ok(!titles.has(title()), `/${route} shows ${title()}`);
        titles.add(title());
      }
    });

    test("works a sum, and loads it from History after a restart", async () => {
      const disk = {};
      await start(disk);
      await open("calculator");
      await press(TWENTY_FOUR);
      assert.equal(textOf("result"), "24");
      await press("clear");

      await start(disk);
      await open("history");
      assert.equal(textsOf("history-row").length, 1);
      assert.match(textOf("history-row"), /12\s\+\s3\s×\s4.*24/);

      await tap(phone.byId("history-row"));
      assert.equal(expression(), "12+3×4");
      assert.equal(textOf("result"), "24");
    });

    for (const [way, typist] of Object.entries(TYPISTS)) {
      test(`takes each key once from ${way}, and no repeat goes on`, async () => {
        const enter = async (keys) => {
          await typist(keys.split(" "));
          await phone.wait(SETTLED);
        };
        await start({}, "calculator");
        await enter(TWENTY_FOUR);
        assert.equal(textOf("result"), "24");
        await enter("1 0 0 5 backspace");
        assert.equal(expression(), "100");
      });
    }

    // No worklet runs on a UI thread here. The callbacks run as plain functions,
    // which shows what a gesture does to the data, and not that a view follows it.
    for (const isMouse of [false, true]) {
      test(`swipes rows away and drags one, with a ${isMouse ? "mouse" : "finger"}`, async () => {
        const disk = diskWith(EVERYDAY);
        await start(disk, "history");
        const [, ...others] = textsOf("history-row");
        await pan(phone.byId("history-row"), -40, 0, { isMouse });
        await pan(phone.byId("history-row"), -130, 0, { isMouse });
        assert.deepEqual(textsOf("history-row"), others);

        await start(disk, "world-time");
        const [, a, b, c, ...rest] = textsOf("zone-label");
        await pan(phone.byId("zone-label"), -130, 0, { isMouse });
        await pan(phone.byId("zone-handle"), 0, 2 * phone.ROW, { isMouse });
        await start(disk, "world-time");
        assert.deepEqual(textsOf("zone-label"), [b, c, a, ...rest]);
      });
    }

    test("deletes the rows of two swipes that overlap", async () => {
      await start(diskWith(EVERYDAY), "history");
      const [, second, , ...rest] = textsOf("history-row");
      const rows = phone.allById("history-row");
      const fingers = [
        await phone.startPan(rows[0]),
        await phone.startPan(rows[2]),
      ];
      for (const finger of fingers) await finger.move(-130, 0);
      for (const finger of fingers) await finger.lift();
      await phone.wait(SETTLED);
      assert.deepEqual(textsOf("history-row"), [second, ...rest]);
    });

    test("renders nothing for a move short of a change of place, and a cancelled pan changes nothing", async () => {
      await start(diskWith(EVERYDAY), "world-time");
      const labels = textsOf("zone-label");
      for (const [id, x, y] of [
        ["zone-label", -130, 0],
        ["zone-handle", 0, 20],
      ]) {
        const finger = await phone.startPan(phone.byId(id));
        const { renders } = phone.counts;
        assert.ok(renders > 0);
        for (const share of [0.25, 0.5, 1])
          await finger.move(share * x, share * y);
        assert.equal(phone.counts.renders, renders);
        await finger.move(x, 10 * y);
        await finger.cancel();
        await phone.wait(SETTLED);
        assert.deepEqual(textsOf("zone-label"), labels);
      }
    });

    test("refuses to divide by zero, and leaves History as it was", async () => {
      await start();
      await open("calculator");
      await press(`${TWENTY_FOUR} 5 divide 0 equals`);
      assert.equal(textOf("result"), "Cannot divide by zero");

      await tap(phone.byLabel("History"));
      assert.equal(textsOf("history-row").length, 1);
    });

    test("refuses a zone that is already in the list", async () => {
      const addTokyo = async () => {
        await tap(phone.byId("zone-add"));
        phone.type(phone.byId("zone-search"), "tokyo");
        await phone.wait(SETTLED);
        await phone.tap(phone.byId("zone-option"));
        await phone.wait(500);
      };
      const disk = {};
      await start(disk);
      await open("world-time");
      await addTokyo();
      assert.doesNotMatch(phone.screenText(), /Already in list/);
      await addTokyo();
      assert.match(phone.screenText(), /Already in list\./);

      await start(disk, "world-time");
      assert.deepEqual(textsOf("zone-label"), ["Tokyo"]);
      assert.deepEqual(textsOf("zone-time"), ["02:30"]);
    });

    test("opens a store of the first format whole", async () => {
      const disk = diskWith(EVERYDAY);
      const keys = Object.keys(disk);
      const visit = async (tool, check) => {
        await open(tool);
        check();
        await back();
      };
      const shows = (pattern) => () =>
        assert.match(phone.screenText(), pattern);
      const holds = (fields) => () =>
        Object.entries(fields).forEach(([name, texts]) =>
          assert.deepEqual(valuesOf(`field-${name}`), [texts].flat()),
        );

      await start(disk);
      assert.equal(phone.allById(/^tile-/)[3].props.testID, "tile-tip");

      await visit("calculator", () => {
        assert.equal(expression(), "(1,480+95)×8%");
        assert.equal(textOf("result"), "126");
      });
      await visit("history", () => {
        assert.equal(textsOf("history-row").length, 6);
        assert.match(textsOf("history-row")[3], /≈0\.3+\s×\s45.*15/);
      });
      await visit("world-time", () =>
        assert.deepEqual(
          textsOf("zone-label"),
          EVERYDAY["world-zones"].map(({ label }) => label),
        ),
      );
      await visit("currency", shows(/287\.50/));
      await visit("d-day", shows(/Flight to Lisbon.*D-12.*New job.*D\+66/));
      await visit("ovulation", shows(/2027-03-17.*2027-03-31/));
      await visit("grades", holds({ name: ["Linear algebra", "Statistics"] }));
      await visit("health", shows(/22\.5.*1,567\.5/));
      await visit("unit-price", holds({ price: ["3.49", "5.99"] }));
      await visit("loan", holds({ principal: "200000", months: "180" }));

      // Damaged data would have been set aside under a new key.
      const setAside = Object.keys(disk).filter((key) => /set-aside/.test(key));
      assert.deepEqual(setAside, []);
      assert.ok(keys.every((key) => key in disk));
    });
  });
}
