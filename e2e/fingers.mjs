// Real touches, sent through the browser's own input pipeline.

const DOUBLE_TAP_GAP = 150;

export const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const sessions = new WeakMap();

/** The page's one DevTools session. A second would undo the safe area that the first has set. */
export const sessionOf = (page) => {
  if (!sessions.has(page))
    sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page);
};

export const fingersOn = async (page) => {
  const session = await sessionOf(page);
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  let at;

  const down = (...points) => {
    [at] = points;
    return send(
      "touchStart",
      points.map((point, id) => ({ ...point, id })),
    );
  };
  const up = () => send("touchEnd", []);
  const move = async (dx, dy, steps = 12) => {
    for (let step = 0; step < steps; step++) {
      at = { x: at.x + dx / steps, y: at.y + dy / steps };
      await send("touchMove", [{ ...at, id: 0 }]);
    }
  };
  const drag = async (locator, dx, dy, hold = 0) => {
    await down(await centreOf(locator));
    await page.waitForTimeout(hold);
    await move(dx, dy);
    await page.waitForTimeout(150);
    await up();
  };

  /** Two taps on a locator's centre, or on a point. The page's clock stands still, so that a slow machine cannot stretch the gap. */
  const doubleTap = async (target) => {
    if (target.waitFor) await target.tap({ trial: true });
    const point = target.waitFor ? await centreOf(target) : target;
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    for (const gap of [DOUBLE_TAP_GAP, 0]) {
      await down(point);
      await up();
      await page.clock.runFor(gap);
      await page.waitForTimeout(DOUBLE_TAP_GAP);
    }
    await page.clock.resume();
  };

  return { down, move, up, drag, doubleTap };
};

export const dragByMouse = async (page, locator, dx, dy) => {
  const { x, y } = await centreOf(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 15 });
  await page.waitForTimeout(150);
  await page.mouse.up();
};
