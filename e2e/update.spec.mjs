// The list of places is a chunk of its own, which an open page asks for long after it has loaded.
import {
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { inProject } from "../scripts/files.mjs";
import { serve } from "../scripts/serve.mjs";
import { test as base, expect } from "./app.mjs";

/** Does to a site what a new build does: every script gets another name. */
const publishUpdate = (folder) => {
  const renamed = (text) => text.replace(/-([\da-f]{32}\.js)/g, "-new$1");
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(html|js)$/.test(name)) continue;
    const path = join(folder, name);
    const text = renamed(readFileSync(path, "utf8"));
    writeFileSync(path, text.replaceAll('revision:"', 'revision:"new'));
    renameSync(path, renamed(path));
  }
};

const test = base.extend({
  // Playwright empties the folder later: a late request may still be reading it.
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, provide, { outputDir: folder }) => {
    cpSync(inProject("dist"), folder, { recursive: true });
    const { url, close } = await serve(folder);
    await provide({ url, update: () => publishUpdate(folder) });
    close();
  },
});

const addACity = async (id) => {
  await id("zone-option").first().tap();
  await expect(id("zone-row")).toHaveCount(1);
};

test("a page that was open during an update still opens the city picker", async ({
  page,
  site,
  id,
}) => {
  await page.goto(`${site.url}/world-time`);
  await id("zone-add").waitFor();
  site.update();
  await id("zone-add").tap();
  await addACity(id);
});

test("the picker says so while it cannot load, and fills by itself once it can", async ({
  page,
  context,
  site,
  id,
}) => {
  await page.goto(`${site.url}/world-time`);
  await context.setOffline(true);
  await id("zone-add").tap();
  await expect(page.getByText("Check your connection.")).toBeVisible();
  await context.setOffline(false);
  await addACity(id);
});

test.describe("once installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("the picker opens after a new worker has replaced the page's own, even offline", async ({
    page,
    context,
    site,
    id,
  }) => {
    await page.goto(`${site.url}/world-time`);
    await page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === "activated",
    );
    site.update();
    await page.evaluate(async () => {
      await (await navigator.serviceWorker.ready).update();
    });
    await page.getByText("A new version is ready.").waitFor();
    await context.setOffline(true);
    await id("zone-add").tap();
    await addACity(id);
  });
});
