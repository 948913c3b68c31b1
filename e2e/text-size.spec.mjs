import { expect, test } from "./app.mjs";
import { sessionOf } from "./fingers.mjs";
import { EVERYDAY, ROUTES } from "./stores.mjs";

/** Changes the font size in Chromium's settings. */
const setFontSize = async (page, standard) => {
  const session = await sessionOf(page);
  await session.send("Page.enable");
  await session.send("Page.setFontSizes", { fontSizes: { standard } });
};

test("text follows the browser's font size, each as far as on a phone", async ({
  page,
  open,
  id,
}) => {
  await open("ovulation", EVERYDAY);
  for (const [setting, label, number, date, title] of [
    [24, 21, 36, 27, 38.4],
    [12, 10.5, 18, 13.5, 24],
    [16, 14, 24, 18, 32],
  ]) {
    await setFontSize(page, setting);
    for (const [text, size] of [
      [page.getByText("Cycle length (days)"), label],
      [id("field-cycle"), number],
      [id("field-start"), date],
      [page.getByRole("heading"), title],
    ]) {
      await expect(text).toHaveCSS("font-size", `${size}px`);
    }
  }
});

/** Words that are broken across lines, and text that is cut off at its foot or the window's side. */
const brokenText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto]")].flatMap((element) => {
      const node = element.firstChild;
      if (!node?.data || !element.checkVisibility()) return [];
      const range = document.createRange();
      // Prose may break at a hyphen, but a result may not.
      const words = element.dataset.testid?.startsWith("result")
        ? /\S+/g
        : /[^\s-]+/g;
      const broken = [...node.data.matchAll(words)].filter((word) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const [first, second] = range.getClientRects();
        return second || first.right > innerWidth;
      });
      const isCut = element.scrollHeight > element.clientHeight + 1;
      return broken.length > 0 || isCut
        ? `${location.pathname} ${node.data}`
        : [];
    }),
  );

// These lay themselves out, and have tests of their own.
const isSmallTool = (route) =>
  !/^(calculator|history|world-time|loan\/schedule)/.test(route);

for (const [width, height, fontSize] of [
  [195, 422, 16],
  [320, 568, 32],
]) {
  test.describe(`${width} wide with a font size of ${fontSize}`, () => {
    test.use({ viewport: { width, height }, insets: {} });

    test("every header is one line, and the small tools break no word", async ({
      page,
      open,
    }) => {
      await setFontSize(page, fontSize);
      await open("", EVERYDAY);
      const header = page.getByRole("heading", { level: 1 }).locator("../..");
      const faults = [];
      for (const route of ROUTES) {
        await page.goto(`/${route}`);
        await expect
          .poll(async () => (await header.boundingBox()).height, route)
          .toBeLessThanOrEqual(width < 240 ? 48 : 64);
        if (isSmallTool(route)) faults.push(...(await brokenText(page)));
      }
      expect(faults).toEqual([]);
    });
  });
}
