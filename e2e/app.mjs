import { test as base, expect } from "@playwright/test";
import { fingersOn, sessionOf } from "./fingers.mjs";
import { NOW, seed } from "./stores.mjs";

export { expect };

/** The default phone, on its side. */
export const SIDEWAYS = {
  viewport: { width: 852, height: 393 },
  insets: { left: 59, right: 59, bottom: 21 },
};

/** Taps the keys with these ids, such as "1 2 plus 3". */
export const tapKeys = async (id, keys) => {
  for (const key of keys.split(" ")) await id(`key-${key}`).tap();
};

export const clipboard = (page) =>
  page.evaluate(() => navigator.clipboard.readText());

/** `open(route, stored, now)` starts the app on a running clock. Any error in the page fails the test. */
export const test = base.extend({
  /** The safe area: by default, a notch and a home bar. */
  insets: [{ top: 59, bottom: 34 }, { option: true }],
  page: async ({ page, insets }, provide) => {
    const session = await sessionOf(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await provide(page);
  },
  open: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(async (route, stored = {}, now = NOW) => {
      await seed(page, stored);
      await page.clock.install({ time: now });
      await page.goto(`/${route}`);
      await page.getByRole("heading").first().waitFor();
    });
    expect(errors).toEqual([]);
  },
  /** Finds by testID on the screen in front. */
  id: ({ page }, provide) =>
    provide((testID) => page.getByTestId(testID).filter({ visible: true })),
  button: ({ page }, provide) =>
    provide((name) => page.getByRole("button", { name, exact: true })),
  fingers: async ({ page }, provide) => provide(await fingersOn(page)),
  fill: ({ id }, provide) =>
    provide(async (fields) => {
      for (const [name, value] of Object.entries(fields)) {
        const control = id(`field-${name}`)
          .or(id(`field-${name}-${value}`))
          .last();
        const tag = await control.evaluate((element) => element.tagName);
        if (tag === "SELECT") await control.selectOption(value);
        else if (tag === "INPUT") await control.fill(value);
        else await control.click();
      }
    }),
});
