// Cuts Inter down to the Latin letters and signs that the app draws.
import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { inProject, require } from "./files.mjs";

const range = (first, last) =>
  String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, step) => first + step),
  );

const characters = [
  range(0x20, 0x7e),
  range(0xa0, 0x17f),
  "ȘșȚț‘’“”–—…•−≈≤≥€₩₹₽₺₫\u202f",
].join("");

const outputs = [
  { folder: "assets/fonts", extension: "ttf", targetFormat: "truetype" },
  { folder: "public/fonts", extension: "woff2", targetFormat: "woff2" },
];

for (const name of ["Inter-Regular", "Inter-Bold"]) {
  const source = readFileSync(require.resolve(`inter-ui/web/${name}.woff2`));
  for (const { folder, extension, targetFormat } of outputs) {
    const font = await subsetFont(source, characters, {
      targetFormat,
      keepFeatures: ["kern", "tnum"],
    });
    writeFileSync(inProject(`${folder}/${name}.${extension}`), font);
  }
}

for (const { folder } of outputs) {
  copyFileSync(
    require.resolve("inter-ui/LICENSE.txt"),
    inProject(`${folder}/LICENSE.txt`),
  );
}
