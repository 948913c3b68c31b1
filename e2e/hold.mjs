/**
 * Holds a point for long enough for the app, by the page's clock, but not for
 * the browser, which therefore ends the touch with a click.
 */
export const hold = async (page, fingers, point) => {
  await page.clock.runFor(1000);
  await fingers.down(point);
  await page.clock.runFor(600);
  await fingers.up();
  await page.waitForTimeout(300);
};
