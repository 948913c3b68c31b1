import { readdirSync, readFileSync } from "node:fs";
import { inProject, require } from "../scripts/files.mjs";
import { expect, test } from "./app.mjs";

const { outlineOf } = require("../src/ui/icons/outline");

const read = (path) => readFileSync(inProject(path), "utf8");

const usedIcons = () =>
  readdirSync(inProject("src"), { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .flatMap(
      (file) =>
        read(`src/${file}`).match(/(?<=lucide-react-native\/icons\/)[\w-]+/g) ??
        [],
    );

/** An icon's `{ name, node }`. The file of an old name only points to the new one. */
const dataOf = async (name) => {
  const file = `lucide-react/dist/esm/icons/${name}.mjs`;
  const { __iconData } = await import(file);
  return (
    __iconData ??
    dataOf(read(`node_modules/${file}`).match(/'\.\/(.+)\.mjs'/)[1])
  );
};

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

test("the one path that a phone draws for an icon looks as Lucide's shapes do", async ({
  page,
}) => {
  const icons = (await Promise.all(usedIcons().map(dataOf))).map(
    ({ name, node }) => ({
      name,
      drawings: [node, [["path", { d: outlineOf(node) }]]].map(markupOf),
    }),
  );
  expect(icons.length).toBeGreaterThan(18);
  expect(await page.evaluate(differing, icons)).toEqual([]);
});
