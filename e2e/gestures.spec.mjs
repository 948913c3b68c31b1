import { expect, test } from "./app.mjs";
import { centreOf } from "./fingers.mjs";
import { zonesOf } from "./stores.mjs";

const ZONES = zonesOf(5);
const FIVE = { "world-zones": ZONES };
const LABELS = ZONES.map(({ label }) => label);

const cancelTouch = (page) =>
  page.evaluate(() =>
    window.dispatchEvent(
      new PointerEvent("pointercancel", { pointerId: window.lastPointer }),
    ),
  );

const expectAllDrawn = async (id) => {
  await expect(id("held-item")).toHaveCount(0);
  const drawn = await id("zone-row").evaluateAll((rows) =>
    rows.map((row) => row.checkVisibility({ opacityProperty: true })),
  );
  expect(drawn).toEqual(LABELS.map(() => true));
};

test.beforeEach(({ page }) =>
  page.addInitScript(() =>
    addEventListener("pointerdown", ({ pointerId }) => {
      window.lastPointer = pointerId;
    }),
  ),
);

test("a row can be dragged in the very frame that it appears", async ({
  page,
  open,
  id,
}) => {
  await open("", FIVE);
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const [first, , third] = document.querySelectorAll(
        "[data-testid=zone-handle]",
      );
      if (!third) return;
      observer.disconnect();
      const send = (type, handle) =>
        first.dispatchEvent(
          new PointerEvent(type, {
            bubbles: true,
            clientY: handle.getBoundingClientRect().y,
          }),
        );
      send("pointerdown", first);
      send("pointermove", third);
      send("pointerup", third);
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
  await id("tile-world-time").tap();
  const [a, b, c, ...rest] = LABELS;
  await expect(id("zone-label")).toHaveText([b, c, a, ...rest]);
  await expectAllDrawn(id);
});

test("a drag or a swipe that is cancelled changes nothing and hides nothing", async ({
  page,
  open,
  id,
  fingers,
}) => {
  await open("world-time", FIVE);
  const place = await id("zone-label").first().boundingBox();
  for (const [part, way] of [
    ["zone-handle", [0, 200]],
    ["zone-row", [-150, 0]],
  ]) {
    await fingers.down(await centreOf(id(part).first()));
    await fingers.move(...way);
    await cancelTouch(page);
    await fingers.up();
    await expectAllDrawn(id);
    await expect(id("zone-label")).toHaveText(LABELS);
    await expect
      .poll(() => id("zone-label").first().boundingBox())
      .toEqual(place);
  }
});

test("a row that is held when another tab deletes it is let go", async ({
  context,
  open,
  id,
  fingers,
}) => {
  await open("world-time", { "world-zones": zonesOf(6) });
  const other = await context.newPage();
  await other.goto("/manifest.json");
  await fingers.down(await centreOf(id("zone-handle").last()));
  await fingers.move(0, -150);
  await other.evaluate((data) => {
    localStorage["calculators/world-zones"] = JSON.stringify({
      version: 1,
      data,
    });
  }, ZONES);
  await expect(id("zone-label")).toHaveText(LABELS);
  await expectAllDrawn(id);
});
