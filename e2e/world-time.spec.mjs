import { require } from "../scripts/files.mjs";
import { expect, test } from "./app.mjs";
import { centreOf, dragByMouse } from "./fingers.mjs";
import { EVERYDAY, zonesOf } from "./stores.mjs";

const FIVE = { "world-zones": EVERYDAY["world-zones"] };
const LABELS = ["New York", "Mumbai", "Sydney", "Avó Inês", "Honolulu"];
const THIRTY = { "world-zones": zonesOf(30) };

const only = (...zones) => ({
  "world-zones": zones.map((ianaZone, position) => ({
    id: ianaZone,
    ianaZone,
    label: ianaZone,
    position,
  })),
});

const search = async (id, query) => {
  await id("zone-add").tap();
  await id("zone-search").fill(query);
  return id("zone-option").first();
};

/** The list measures its rows before they can be dragged. */
const settled = async (page) => {
  await page.waitForFunction(() =>
    [...document.querySelectorAll("[data-testid=zone-row]")]
      .at(-1)
      ?.closest("[style*='position: absolute']"),
  );
  await page.waitForTimeout(700);
};

test("check 12: a zone is refused the second time, and its row is shown", async ({
  page,
  open,
  id,
  button,
}) => {
  await open("world-time");
  const mumbai = await search(id, "mumbai");
  await expect(mumbai).toHaveText("MumbaiIndia · UTC+5:3023:00");
  await mumbai.tap();
  await expect(id("zone-label")).toHaveText(["Mumbai"]);

  for (const query of ["Mumbai", "Delhi", "Asia/Calcutta"]) {
    await (await search(id, query)).tap();
    await expect(page.getByRole("alert").last()).toHaveText(
      "Already in list.That zone is your “Mumbai” row.Show",
    );
    await button("Show").last().tap();
    await expect(id("zone-label")).toHaveText(["Mumbai"]);
    await expect(page.getByRole("alert")).toHaveCount(0);
  }
});

test("a double tap adds one row and opens nothing", async ({ open, id }) => {
  await open("world-time", FIVE);
  await (await search(id, "oslo")).dblclick({ delay: 60 });
  await expect(id("zone-label")).toHaveText([...LABELS, "Oslo"]);
  await (await search(id, "berlin")).click();
  await expect(id("zone-label")).toHaveCount(7);
});

test("the 31st is refused, and a duplicate far down is scrolled to", async ({
  page,
  open,
  id,
  button,
}) => {
  await open("world-time", THIRTY);
  await (await search(id, "reykjavik")).tap();
  await expect(
    page.getByText("The list holds at most 30 zones."),
  ).toBeVisible();
  await id("zone-search").fill(THIRTY["world-zones"][27].ianaZone);
  await id("zone-option").first().tap();
  await button("Show").tap();
  await expect(id("zone-row").nth(27)).toBeInViewport({ ratio: 0.9 });
});

test("a swipe deletes, and Undo restores unless the zone is back", async ({
  page,
  open,
  id,
  button,
  fingers,
}) => {
  await open("world-time", FIVE);
  await settled(page);
  await fingers.drag(id("zone-row").nth(3), -130, 0);
  await expect(id("zone-label")).toHaveCount(4);
  await button("Undo").tap();
  await expect(id("zone-label")).toHaveText(LABELS);
  await settled(page);

  await dragByMouse(page, id("zone-row").nth(1), -130, 0);
  await (await search(id, "delhi")).tap();
  await button("Undo").tap();
  await expect(page.getByText("Already in list.")).toBeVisible();
  await expect(id("zone-label")).toHaveText([
    ...LABELS.toSpliced(1, 1),
    "Delhi",
  ]);
});

test("a handle drags by touch and mouse, through a tick, and the order is kept", async ({
  page,
  open,
  id,
  fingers,
}) => {
  await open("world-time", FIVE);
  await settled(page);
  await fingers.down(await centreOf(id("zone-handle").nth(1)));
  await fingers.move(-10, 60);
  await page.clock.fastForward(60_000);
  await expect(id("zone-time").first()).toHaveText("12:31");
  await fingers.move(0, 100);
  await fingers.up();
  await expect(id("zone-label")).toHaveText([
    "New York",
    "Sydney",
    "Avó Inês",
    "Mumbai",
    "Honolulu",
  ]);
  await settled(page);

  await dragByMouse(page, id("zone-handle").last(), 0, -330);
  const order = ["Honolulu", "New York", "Sydney", "Avó Inês", "Mumbai"];
  await expect(id("zone-label")).toHaveText(order);
  await page.reload();
  await expect(id("zone-label")).toHaveText(order);
});

test("with 30 rows, scrolling moves nothing, and a drag scrolls at the edge", async ({
  page,
  open,
  id,
  fingers,
}) => {
  const labels = THIRTY["world-zones"].map(({ label }) => label);
  await open("world-time", THIRTY);
  await settled(page);
  await fingers.drag(id("zone-row").nth(6), -12, -300);
  await expect(id("zone-row").first()).not.toBeInViewport();
  await expect(id("zone-label")).toHaveText(labels);

  await page.reload();
  await settled(page);
  await fingers.down(await centreOf(id("zone-handle").first()));
  await fingers.move(0, 620);
  await expect(id("zone-row").last()).toBeInViewport({
    ratio: 0.9,
    timeout: 30_000,
  });
  await settled(page);
  await fingers.up();
  await expect(id("zone-label")).toHaveText([...labels.slice(1), labels[0]]);
});

test("details rename and move a row", async ({
  page,
  open,
  id,
  button,
  fill,
}) => {
  await open("world-time", FIVE);
  await id("zone-label").first().tap();
  await expect(page.getByText("America/New_York")).toBeVisible();
  await fill({ label: "<b>Mum</b>" });
  await button("Move down").click();
  await button("Done").click();
  await expect(id("zone-label")).toHaveText([
    "Mumbai",
    "<b>Mum</b>",
    ...LABELS.slice(2),
  ]);
  await settled(page);
  const tops = await id("zone-row").evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().top),
  );
  expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
});

test("rows cross a clock change on the minute", async ({ page, open, id }) => {
  await open(
    "world-time",
    only("America/New_York", "Mars/Olympus"),
    "2027-03-14T06:59:00Z",
  );
  await expect(id("zone-row")).toHaveText([
    "America/New_York01:59−5h · UTC−5Sun 14 MarClocks go forward 1h on 14 March",
    "Mars/OlympusThis device does not know this time zone.",
  ]);
  await page.clock.fastForward(60_000);
  await expect(id("zone-row").first()).toHaveText(
    "America/New_York03:00−4h · UTC−4 · DSTSun 14 Mar",
  );
});

test("rules newer than the browser's hold", async ({ open, id }) => {
  const cases = require("../test/cases/world-time-new-rules.json").slice(0, -1);
  await open(
    "world-time",
    only(...cases.map(({ zone }) => zone)),
    cases[0].now,
  );
  await expect(id("zone-time")).toHaveText(cases.map(({ time }) => time));
});

test.describe("on an American device", () => {
  // The test sets the zone itself, which it cannot do over Playwright's.
  test.use({
    locale: "en-US",
    // eslint-disable-next-line no-empty-pattern
    timezoneId: ({}, provide) => provide(undefined),
  });

  test("rows use 12 hours, and follow a change of zone", async ({
    page,
    open,
    id,
  }) => {
    const session = await page.context().newCDPSession(page);
    const flyTo = (timezoneId) =>
      session.send("Emulation.setTimezoneOverride", { timezoneId });
    await flyTo("America/Los_Angeles");
    await open("world-time", only("Asia/Tokyo"));
    await expect(id("zone-row")).toHaveText(
      "Asia/Tokyo2:30 AM+17h · UTC+9Tomorrow, Thu 11 Mar",
    );
    await flyTo("Asia/Seoul");
    await expect(id("zone-offset")).toHaveText("Same time");
  });
});

test("another time is compared by date, touch and keyboard, on a day of 25 hours", async ({
  page,
  open,
  id,
  button,
  fill,
  fingers,
}) => {
  await open("world-time", only("UTC"));
  await fill({ date: "2027-10-31" });
  await expect(page.getByText("Not now")).toBeVisible();
  const slider = page.getByRole("slider");
  await expect(slider).toHaveAttribute("aria-valuemax", "99");
  await fingers.drag(slider, -185, 0);
  await expect(id("zone-time")).toHaveText("23:00");
  for (const key of ["PageUp", "PageUp", "ArrowLeft"]) await slider.press(key);
  await expect(id("device-time")).toContainText("01:45 · UTC+1");
  await slider.press("ArrowRight");
  await expect(id("device-time")).toHaveText(/01:00 · UTC$/);
  await button("Now").tap();
  await expect(id("zone-time")).toHaveText("17:30");
});

test("no timer runs while the screen is hidden", async ({ page, open, id }) => {
  await open("world-time", FIVE);
  await settled(page);
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await page.clock.runFor(5000);
  await page.evaluate(() => {
    window.timers = 0;
    for (const name of ["setTimeout", "requestAnimationFrame"]) {
      const start = window[name];
      window[name] = (...args) => ++window.timers && start(...args);
    }
  });
  await page.clock.runFor(120_000);
  expect(await page.evaluate(() => window.timers)).toBe(0);
  await expect(id("zone-time").first()).toHaveText("12:30");
});

test("rows out of sight catch up when the slider is let go", async ({
  page,
  open,
  id,
  fingers,
}) => {
  await open("world-time", {
    "world-zones": [
      ...zonesOf(29),
      { id: "utc", ianaZone: "UTC", label: "UTC", position: 29 },
    ],
  });
  await expect(id("zone-row")).toHaveCount(30);
  await fingers.drag(page.getByRole("slider"), -185, 0);
  await expect(id("zone-time").nth(29)).toHaveText("00:00");
});

test("the picker draws more places as it is scrolled", async ({
  page,
  open,
  id,
}) => {
  await open("world-time");
  await (await search(id, "india")).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await id("zone-option").count()).toBeGreaterThan(40);
  }).toPass({ intervals: [100] });
});
