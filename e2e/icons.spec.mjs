import { readFileSync } from "node:fs";
import { inProject, require } from "../scripts/files.mjs";
import { expect, test } from "./app.mjs";

/** The `[name, outline]` of every icon that the app has. */
const outlines = () =>
  [
    ...readFileSync(inProject("src/ui/icons/index.js"), "utf8").matchAll(
      /const (\w+) = createIcon\(\s*"(.+)"/g,
    ),
  ].map((match) => match.slice(1));

const markupOf = (shapes) =>
  shapes
    .map(([tag, attributes]) => {
      const pairs = Object.entries(attributes).map(
        ([name, value]) => `${name}="${value}"`,
      );
      return `<${tag} ${pairs.join(" ")}/>`;
    })
    .join("");

/** The names of the icons whose two drawings differ by more than their smoothing. */
const differing = async (icons) => {
  const inkOf = async (markup) => {
    const image = new Image();
    image.src = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 24 24" fill="none" stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`;
    await new Promise((loaded) => (image.onload = loaded));
    const canvas = new OffscreenCanvas(96, 96).getContext("2d");
    canvas.drawImage(image, 0, 0);
    return canvas.getImageData(0, 0, 96, 96).data;
  };
  const names = [];
  for (const { name, drawings } of icons) {
    const [own, joined] = await Promise.all(drawings.map(inkOf));
    if (own.some((ink, index) => Math.abs(ink - joined[index]) > 160))
      names.push(name);
  }
  return names;
};

test("the one path that is drawn for an icon looks as Lucide's shapes do", async ({
  page,
}) => {
  const icons = outlines().map(([name, d]) => ({
    name,
    drawings: [require("lucide")[name], [["path", { d }]]].map(markupOf),
  }));
  expect(icons.length).toBeGreaterThan(18);
  expect(await page.evaluate(differing, icons)).toEqual([]);
});
