// Release bundles for phones, as JavaScript and as Hermes bytecode.
import { execFile } from "node:child_process";
import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { expo } from "./expo.mjs";
import { inProject, require } from "./files.mjs";

export const PLATFORMS = ["android", "ios"];
export const PHONE_BUILD = inProject("build/phones");

const COMPILER = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
}[process.platform];

export const exportBundles = (platforms, output = PHONE_BUILD, project) =>
  expo(
    [
      ...["export", "--no-bytecode", "--output-dir", output],
      ...platforms.flatMap((platform) => ["--platform", platform]),
    ],
    project,
  );

/** The path of a platform's exported JavaScript. */
export const bundleOf = (platform, output = PHONE_BUILD) => {
  const folder = join(output, "_expo/static/js", platform);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith(".js")),
  );
};

/** Compiles as a release build does, with React Native's own compiler. Resolves to the bytecode's path. */
export const compile = async (source, ...flags) => {
  const compilers = createRequire(require.resolve("react-native")).resolve(
    "hermes-compiler/package.json",
  );
  const bytecode = source.replace(/\.js$/, ".hbc");
  await promisify(execFile)(join(dirname(compilers), "hermesc", COMPILER), [
    ...["-O", "-w", "-emit-binary", "-out", bytecode],
    ...flags,
    source,
  ]);
  return bytecode;
};
