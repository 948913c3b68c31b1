// World time's panel.
import { expect, SIDEWAYS, test } from "./app.mjs";
import { centreOf } from "./fingers.mjs";
import { zonesOf } from "./stores.mjs";
import { only, search } from "./zones.mjs";

const NEW_YORK = "America/New_York";

test.describe("in Sydney", () => {
  test.use({ timezoneId: "Australia/Sydney" });

  test("10:00 on 14 January in Los Angeles is 05:00 on the 15th, and is copied", async ({
    page,
    open,
    id,
    fill,
  }) => {
    await open("world-time", only("America/Los_Angeles"));
    await id("zone-time").tap();
    await expect(id("field-zone")).toHaveValue("America/Los_Angeles");
    await fill({ date: "2027-01-14", time: "10:00" });
    await expect(id("device-time")).toHaveText(
      "Here (Sydney)05:00UTC+11 · DSTFri 15 Jan",
    );
    await expect(id("zone-date")).toHaveText("Previous day, Thu 14 Jan");

    await id("zone-copy").tap();
    await expect(page.getByText("Copied")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      "Here (Sydney): Fri 15 Jan 2027, 05:00 (UTC+11)\nAmerica/Los_Angeles: Thu 14 Jan 2027, 10:00 (UTC−8)",
    );

    await id("device-time").tap();
    await expect(id("field-date")).toHaveValue("2027-01-15");
    await expect(id("field-time")).toHaveValue("05:00");
    await id("zone-date").tap();
    await expect(page.getByText("Next clock change")).toBeVisible();
  });
});

test("a skipped time moves on, and a repeated one is reached both ways", async ({
  page,
  open,
  id,
  fill,
  button,
}) => {
  await open("world-time", only(NEW_YORK));
  await fill({ zone: NEW_YORK, date: "2027-03-14", time: "02:30" });
  await expect(page.getByRole("alert")).toHaveText(
    "Clocks skip 02:30 on Sun 14 Mar, so this is 03:30.",
  );
  await expect(id("field-time")).toHaveValue("03:30");

  await fill({ date: "2027-11-07", time: "01:30" });
  await expect(page.getByRole("alert")).toContainText("01:30 comes twice.");
  await expect(id("device-time")).toContainText("05:30");
  await button("Show second").tap();
  await expect(id("device-time")).toContainText("06:30");
  await button("Show first").tap();
  await expect(id("device-time")).toContainText("05:30");
});

test("keys pass through a skipped hour, which gives way once the field is left", async ({
  open,
  id,
  fill,
}) => {
  await open("world-time", only(NEW_YORK));
  await fill({ zone: NEW_YORK, date: "2027-03-14", time: "03:30" });
  for (const key of ["ArrowDown", "ArrowDown"])
    await id("field-time").press(key);
  await expect(id("zone-time")).toHaveText("01:30");
  await id("field-time").press("ArrowUp");
  await id("field-time").blur();
  await expect(id("field-time")).toHaveValue("03:30");
});

test("the slider covers a day of 25 hours, by touch and keyboard", async ({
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
  await expect(id("device-time")).toContainText("01:45UTC+1");
  await slider.press("ArrowRight");
  await expect(id("device-time")).toContainText("01:00UTCSun");
  await button("Now").tap();
  await expect(id("zone-time")).toHaveText("17:30");
});

test("a strip's mark lies on a city's working hours while it works", async ({
  open,
  id,
  fill,
}) => {
  await open("world-time", only(NEW_YORK));
  await fill({ zone: NEW_YORK, date: "2027-03-14" });
  const row = id("zone-row");
  const marksAt = [];
  for (const time of ["09:00", "17:00"]) {
    await fill({ time });
    marksAt.push((await centreOf(row.getByTestId("day-mark"))).x);
  }
  const work = await row.getByTestId("band-working").boundingBox();
  const strip = await row.getByTestId("day-strip").boundingBox();
  expect(marksAt[0]).toBeCloseTo(work.x, 0);
  expect(marksAt[1]).toBeCloseTo(work.x + work.width, 0);
  expect(work.width / strip.width).toBeCloseTo(8 / 23, 2);
  expect(work.height).toBeGreaterThan(
    (await row.getByTestId("band-awake").boundingBox()).height,
  );
});

test("after a cancelled touch on the slider, all 30 rows show, and the panel works on", async ({
  page,
  open,
  id,
  fill,
  button,
}) => {
  await open("world-time", { "world-zones": zonesOf(30) });
  await id("compare-slider").tap({ trial: true });
  const point = await centreOf(id("compare-slider"));
  const session = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ["touchStart", [point]],
    ["touchMove", [{ ...point, x: point.x - 60 }]],
    ["touchCancel", []],
  ])
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await expect(id("day-strip")).toHaveCount(31);

  await fill({ time: "10:07" });
  await expect(id("device-time")).toContainText("10:07");
  await button("Now").tap();
  await expect(id("day-strip")).toHaveCount(0);
});

test("a compared moment goes with the last row", async ({
  open,
  id,
  fill,
  fingers,
}) => {
  await open("world-time", only("UTC"));
  await fill({ date: "2027-06-01" });
  await fingers.drag(id("zone-row"), -130, 0);
  await (await search(id, "oslo")).tap();
  await expect(id("zone-date")).toHaveText("Wed 10 Mar");
});

test("a rotation keeps the moment, the slider in its panel, and room for the list", async ({
  page,
  open,
  id,
  fill,
}) => {
  await open("world-time", only("UTC", NEW_YORK));
  await fill({ time: "10:07" });
  for (const viewport of [SIDEWAYS.viewport, { width: 320, height: 661 }]) {
    await page.setViewportSize(viewport);
    await expect(id("zone-row").first()).toBeInViewport({ ratio: 0.99 });
    await expect(id("compare-slider")).toBeInViewport({ ratio: 0.99 });
    await expect(id("zone-time").first()).toHaveText("10:07");
    const endOf = async (testID) => {
      const { x, width } = await id(testID).boundingBox();
      return Math.round(x + width);
    };
    await expect
      .poll(
        async () =>
          (await endOf("compare-slider")) - (await endOf("field-time")),
      )
      .toBe(0);
  }
});

for (const width of [320, 360, 393]) {
  test.describe(`${width} wide, with 12 hours`, () => {
    test.use({ viewport: { width, height: 852 }, locale: "en-US" });

    test("no row changes its height as the slider moves", async ({
      page,
      open,
      id,
      fill,
    }) => {
      await open("world-time", { "world-zones": zonesOf(30) });
      await fill({ date: "2027-05-26", time: "00:00" });
      const heights = () =>
        id("zone-row").evaluateAll((rows) =>
          rows.map((row) => row.offsetHeight),
        );
      await expect(id("zone-row")).toHaveCount(30);
      const atMidnight = await heights();
      for (let hour = 1; hour <= 24; hour++) {
        await page.getByRole("slider").press("PageUp");
        expect(await heights()).toEqual(atMidnight);
      }
    });
  });
}
