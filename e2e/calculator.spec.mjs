import { expect, test } from "./app.mjs";
import { centreOf, dragByMouse } from "./fingers.mjs";
import { EVERYDAY, FULL } from "./stores.mjs";

const tapKeys = async (id, keys) => {
  for (const key of keys.split(" ")) await id(`key-${key}`).tap();
};

const paste = async (page, text) => {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press("ControlOrMeta+V");
};

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test("checks 1 to 3: a sum is saved and used again; dividing by zero is not", async ({
  page,
  open,
  id,
  button,
}) => {
  await open("");
  await id("tile-calculator").tap();
  await tapKeys(id, "1 2 plus 3 times 4 equals");
  await expect(id("result")).toHaveText("24");
  await tapKeys(id, "5 divide 0");
  await expect(id("result")).toHaveText("");
  await tapKeys(id, "equals");
  await expect(id("result")).toHaveText("Cannot divide by zero");

  await page.reload();
  await expect(id("expression")).toHaveText("5 ÷ 0");
  await button("History").tap();
  await expect(id("history-row")).toHaveText([/12 \+ 3 × 424/]);
  await id("history-row").tap();
  await expect(id("expression")).toHaveText("12 + 3 × 4");
  await button("Undo").tap();
  await expect(id("expression")).toHaveText("5 ÷ 0");
  await button("Back").tap();
  await expect(id("tile-calculator")).toContainText("Last used");
});

test("the browser's Back does not walk through copies of the calculator", async ({
  page,
  open,
  id,
  button,
}) => {
  await open("", { history: EVERYDAY.history });
  await id("tile-history").click();
  for (const row of [0, 1]) {
    await id("history-row").nth(row).click();
    await button("History").click();
  }
  await button("Insert 24").click();
  await expect(id("expression")).toHaveText("1,250 × 12 × 24");
  await page.goBack();
  await expect(id("tile-history")).toBeVisible();
});

test("keys act on touch, under two thumbs, and backspace repeats", async ({
  page,
  open,
  id,
  fingers,
}) => {
  await open("calculator");
  const [one, two] = [await centreOf(id("key-1")), await centreOf(id("key-2"))];
  await fingers.down(one);
  await expect(id("expression")).toHaveText("1");
  await expect(id("key-1")).toHaveCSS("background-color", "rgb(221, 210, 250)");
  await fingers.down(one, two);
  await fingers.up();
  await id("key-3").click();
  await expect(id("expression")).toHaveText("123");

  await fingers.down(await centreOf(id("key-backspace")));
  await expect(id("expression")).toHaveText("");
  await fingers.up();
  await id("key-4").dispatchEvent("click");
  await page.clock.runFor(1000);
  await expect(id("expression")).toHaveText("4");
});

test("a tap puts the caret between two digits, also in a sum that scrolls", async ({
  page,
  open,
  id,
}) => {
  await open("calculator");
  for (const [lead, shown] of [
    ["", "1,023 + 45"],
    ["7×".repeat(60), `${"7 × ".repeat(60)}1,023 + 45`],
  ]) {
    await page.keyboard.press("Escape");
    await paste(page, `${lead}123+45`);
    await expect(id("expression")).toContainText("123 + 45");
    const { x, y } = await id("expression").evaluate((line) => {
      const text = line.firstChild.firstChild;
      const range = document.createRange();
      range.setStart(text, text.length - 7);
      range.setEnd(text, text.length - 6);
      return range.getBoundingClientRect().toJSON();
    });
    await page.touchscreen.tap(x + 2, y + 10);
    await id("key-0").tap();
    await expect(id("expression")).toHaveText(shown);
  }
  await expect(id("more-left")).toHaveCount(1);
  await expect(page.locator("input, textarea")).toHaveCount(0);
});

test("a hardware keyboard types, edits, and works the keys by Tab", async ({
  page,
  open,
  id,
}) => {
  await open("calculator");
  await page.keyboard.type("(1+29)*50%/2-1");
  for (const key of [
    ...Array(9).fill("ArrowLeft"),
    "Backspace",
    "ArrowRight",
    "Enter",
  ])
    await page.keyboard.press(key);
  await expect(id("result")).toHaveText("-0.25");
  await id("result").click();
  expect(await clipboard(page)).toBe("-0.25");

  await page.keyboard.type("1/3");
  await page.keyboard.press("Enter");
  await page.keyboard.type("*3");
  await page.keyboard.press("ControlOrMeta+C");
  await expect.poll(() => clipboard(page)).toBe("(1÷3)×3");

  await id("key-clear").focus();
  for (const key of ["Enter", "Tab", "Space"]) await page.keyboard.press(key);
  await expect(id("expression")).toHaveText("(");
});

test("paste takes a sum, by keyboard or long press, and refuses the rest", async ({
  page,
  open,
  id,
  button,
  fingers,
}) => {
  await open("calculator");
  await paste(page, "$18.20 / 4");
  await expect(id("result")).toHaveText("4.55");
  await paste(page, "four");
  await expect(page.getByText("not a number or a sum")).toBeVisible();
  await paste(page, "1".repeat(495));
  await expect(page.getByText("at most 500 characters")).toBeVisible();
  await expect(id("expression")).toHaveText("18.20 ÷ 4");

  await page.keyboard.press("Escape");
  await page.evaluate(() => navigator.clipboard.writeText("3,000*4"));
  await expect(page.getByRole("alert")).toHaveCount(0);
  await fingers.down(await centreOf(id("expression")));
  await button("Paste").waitFor();
  await fingers.up();
  await button("Paste").tap();
  await expect(id("result")).toHaveText("12,000");
});

test("500 open brackets crash nothing", async ({ page, open, id }) => {
  await open("calculator");
  await page.keyboard.type(`${"(".repeat(499)}78=`);
  await expect(id("result")).toHaveText("7");
});

test("History deletes by swipe, with Undo, and clears after asking", async ({
  page,
  open,
  id,
  button,
  fingers,
}) => {
  await open("history", { history: EVERYDAY.history });
  await dragByMouse(page, id("history-row").first(), -30, 0);
  await expect(id("history-row")).toHaveCount(6);
  await dragByMouse(page, id("history-row").first(), -120, 0);
  await expect(id("history-row")).toHaveCount(5);
  await button("Undo").click();
  await expect(id("history-row").first()).toContainText("28.8");
  await fingers.drag(id("history-row").nth(1), -120, 0);
  await expect(id("history-row").nth(1)).toContainText("106.25");

  await button("Clear all").click();
  await id("cancel").click();
  await expect(id("history-row")).toHaveCount(5);
  await button("Clear all").click();
  await id("confirm").click();
  await expect(page.getByText("No calculations yet.")).toBeVisible();
});

test("all 200 entries can be scrolled to", async ({ page, open, id }) => {
  await open("history", FULL);
  await id("history-row").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("1,199 × 12 ÷ 7")).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
});
