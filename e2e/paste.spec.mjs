import { require } from "../scripts/files.mjs";
import { expect, tapKeys, test } from "./app.mjs";

const KEY_IDS = { "−": "minus", "×": "times" };

const cases = require("../test/cases/meant.json").filter(({ paste }) => paste);

const copy = (page, text) =>
  page.evaluate((copied) => navigator.clipboard.writeText(copied), text);

for (const { locale = "en-US", keys, paste, answer, ...outcome } of cases) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`pasting ${JSON.stringify(paste)}`, async ({
      page,
      open,
      id,
      button,
    }) => {
      await open("calculator");
      await copy(page, paste);
      if (keys) {
        await tapKeys(
          id,
          [...keys].map((key) => KEY_IDS[key] ?? key).join(" "),
        );
      }
      await button("Paste").tap();
      if (answer) await button(answer).tap();

      const { value, refused } = outcome;
      if (value) {
        const shown = Number(value).toLocaleString(locale);
        await expect(id("result")).toHaveText(shown);
      } else {
        await expect(
          refused ? page.getByText("Couldn't paste.") : id("reading-decimal"),
        ).toBeVisible();
        await expect(id("expression")).toHaveText("");
      }
    });
  });
}

test("each possible total is asked about, also by keyboard, and a toast counts the rest", async ({
  page,
  open,
  id,
  button,
}) => {
  await open("calculator");
  await copy(page, "Tea\t2\nBun\t7\nSubtotal\t9\nTax\t1\nTotal\t10\n");
  await page.keyboard.press("ControlOrMeta+V");
  for (const label of ["Subtotal", "Total"]) {
    await expect(page.getByText(`“${label}” may be the sum`)).toBeVisible();
    await button("Leave it out").press("Enter");
  }
  await expect(id("expression")).toHaveText("(2 + 7 + 1)");
  await expect(page.getByText("Added 3 amounts")).toBeVisible();
});

test.describe("at 320 wide", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test("a number of eight digits is whole in a half-width field, at 16 points or more", async ({
    open,
    id,
    fill,
  }) => {
    await open("unit-price");
    for (const price of ["5", "40408080", "40,408,080", "404080.80"]) {
      await fill({ price });
      await expect
        .poll(() =>
          id("field-price")
            .last()
            .evaluate((input) => [
              input.scrollWidth - input.clientWidth,
              parseFloat(getComputedStyle(input).fontSize) >= 16,
            ]),
        )
        .toEqual([0, true]);
    }
  });
});
