// Generates the native projects in a scratch copy, and checks what they ask of the phone.
import assert from "node:assert/strict";
import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { expo } from "./expo.mjs";
import { inProject, require } from "./files.mjs";

const copy = inProject("build/native");
rmSync(copy, { recursive: true, force: true });
mkdirSync(copy, { recursive: true });
for (const path of ["app.json", "package.json", "assets"])
  cpSync(inProject(path), join(copy, path), { recursive: true });
symlinkSync(inProject("node_modules"), join(copy, "node_modules"), "junction");

expo(
  [
    "prebuild",
    "--no-install",
    "--template",
    require.resolve("expo/template.tgz"),
  ],
  copy,
);

const read = (path) => readFileSync(join(copy, path), "utf8");
const manifest = read("android/app/src/main/AndroidManifest.xml");
const permissions = [
  ...manifest.matchAll(/<uses-permission [^>]*?android:name="([^"]+)"[^>]*>/g),
]
  .filter(([tag]) => !tag.includes('tools:node="remove"'))
  .map(([, name]) => name);

assert.match(manifest, /android:allowBackup="false"/);
assert.deepEqual(permissions, ["android.permission.INTERNET"]);

const plist = read("ios/Calculators/Info.plist");
assert.doesNotMatch(plist, /UsageDescription|UIBackgroundModes/);
// AsyncStorage keeps its files out of iCloud backups unless this key says otherwise.
assert.doesNotMatch(plist, /RCTAsyncStorageExcludeFromBackup/);

console.log("Native projects: no backup, and no permission but the network.");
