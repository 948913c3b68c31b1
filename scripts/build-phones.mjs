// Writes both release bundles to build/phones/, and proves that they compile.
import {
  bundleOf,
  compile,
  exportBundles,
  PLATFORMS,
} from "./phone-bundles.mjs";

exportBundles(PLATFORMS);

// There is no Hermes compiler for Linux on Arm.
if (!process.argv.includes("--no-bytecode")) {
  await Promise.all(PLATFORMS.map((platform) => compile(bundleOf(platform))));
  console.log("Both bundles compile to Hermes bytecode.");
}
