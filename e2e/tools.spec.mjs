import { require } from "../scripts/files.mjs";
import { expect, test } from "./app.mjs";
import { centreOf } from "./fingers.mjs";
import { EVERYDAY, FULL } from "./stores.mjs";

const cases = require("../test/cases/tools.json");

// These hold acceptance checks 4 to 6 and 8 to 10.
for (const tool of new Set(cases.map((each) => each.tool))) {
  test(`${tool} gives the expected values, also after a restart`, async ({
    page,
    open,
    id,
    fill,
  }) => {
    await open(tool);
    for (const { fields, results } of cases.filter(
      (each) => each.tool === tool,
    )) {
      await fill(fields);
      await page.reload();
      for (const [name, shown] of Object.entries(results))
        await expect(id(`result-${name}`)).toHaveText(shown);
    }
  });
}

test("check 7: offline, rates cached at launch still convert", async ({
  page,
  context,
  open,
  id,
  button,
  fill,
}) => {
  const { date, rates } = require("../src/tools/currency/data/rates.json");
  await open("");
  await page.waitForFunction(() => localStorage["calculators/rate-cache"]);
  await context.setOffline(true);
  await id("tile-currency").tap();
  await expect(page.getByText(`Offline – rates from ${date}`)).toBeVisible();
  await fill({ amount: "100" });
  await button("Swap").tap();
  await id("field-to").tap();
  await id("currency-search").fill("japan");
  await page.keyboard.press("Enter");
  await expect(id("result-value")).toHaveText(
    Math.round(100 * rates.JPY).toLocaleString("en"),
  );
  await button("Refresh rates").tap();
  await expect(page.getByText("Couldn't update rates.")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("Offline –")).toBeHidden();
});

for (const timezoneId of [
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "America/Santiago",
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("check 11: an event ten days ahead reads D-10 after a restart", async ({
      page,
      open,
      id,
      button,
      fill,
    }) => {
      await open("d-day", {}, "2027-08-26T10:30:00Z");
      const today = new Date("2027-08-26T10:30:00Z").toLocaleDateString("sv", {
        timeZone: timezoneId,
      });
      const date = new Date(Date.parse(today) + 10 * 864e5)
        .toISOString()
        .slice(0, 10);
      await button("Add").tap();
      await fill({ title: "Trip", date });
      await button("Save").tap();
      await expect(id("event-row")).toHaveCount(1);
      await page.reload();
      await expect(id("event-row")).toHaveText(`Trip${date}D-10`);
    });
  });
}

test("typing is never rewritten, and the caret stays put", async ({
  page,
  open,
  id,
}) => {
  await open("vat");
  await id("field-price").pressSequentially("1,01");
  await page.keyboard.press("Home");
  await page.keyboard.type("23");
  await expect(id("field-price")).toHaveValue("231,01");
  await expect(id("result-total")).toHaveText("231.01");
});

test.describe("where the decimal mark is a comma", () => {
  test.use({ locale: "de-DE" });

  test("12,000 is twelve, and thousands take a space", async ({
    open,
    id,
    fill,
  }) => {
    await open("fuel-cost");
    await fill({ distance: "12,000", economy: "1", price: "1 000" });
    await expect(id("result-cost")).toHaveText(/^12\u202f000$/);
  });
});

test("a 600-month schedule ends at 0", async ({ page, open, id, button }) => {
  await open("loan", FULL);
  await button("Schedule").tap();
  await id("schedule-row").first().hover();
  await page.mouse.wheel(0, 30_000);
  await expect(
    page.getByRole("group", { name: /^Month 600, .*, Balance 0$/ }),
  ).toBeInViewport();
});

test("Grades averages as courses are added", async ({
  open,
  id,
  button,
  fill,
}) => {
  await open("grades", EVERYDAY);
  await button("Add course").tap();
  await fill({ credits: "5", grade: "C" });
  await expect(id("result-average")).toHaveText("2.77");
});

test("tiles are reordered by dragging or by arrows, and stay so", async ({
  page,
  open,
  id,
  button,
  fingers,
}) => {
  await open("");
  await fingers.down(await centreOf(id("tile-units")));
  await button("Done").waitFor();
  await fingers.up();
  // The grid measures its tiles before they can be dragged.
  await page
    .locator("[style*='position: absolute'] [data-testid=tile-tip]")
    .waitFor();
  await page.waitForTimeout(700);
  await fingers.drag(id("tile-tip"), -240, -110, 500);
  await expect(id(/^tile-/).first()).toHaveText("Tip");
  await page.waitForTimeout(400);
  await id("tile-history").tap();
  await button("Move History earlier").tap();
  await button("Done").tap();
  await page.reload();
  await expect(id(/^tile-/)).toContainText([
    "Tip",
    "History",
    "Calculator",
    "World time",
    "Units",
  ]);
  await expect(id(/^tile-/)).toHaveCount(18);
});
