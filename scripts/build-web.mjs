// Writes the installable web app to dist/.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { generateSW } from "workbox-build";
import { expo } from "./expo.mjs";
import { inProject } from "./files.mjs";

expo(["export", "--platform", "web", ...process.argv.slice(2)]);

// Only a build registers the worker: it would serve stale code in development.
const REGISTER = `<script>addEventListener("load",()=>setTimeout(()=>navigator.serviceWorker?.register("/sw.js"),500))</script>`;
const page = readFileSync(inProject("dist/index.html"), "utf8").replace(
  "</body>",
  `${REGISTER}</body>`,
);
writeFileSync(inProject("dist/index.html"), page);

await generateSW({
  globDirectory: inProject("dist"),
  globPatterns: ["**/*.{html,js,json,png,ico,woff2}"],
  globIgnores: ["metadata.json", "assets/node_modules/**"],
  maximumFileSizeToCacheInBytes: 5_000_000,
  swDest: inProject("dist/sw.js"),
  navigateFallback: "/index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});

// A page in each route's folder lets any static server open that route directly.
const routes = readdirSync(inProject("src/app"), { recursive: true })
  .filter((file) => /^[a-z].*\.js$/.test(file))
  .map((file) => file.replace(/(index)?\.js$/, ""));
for (const route of routes) {
  mkdirSync(inProject(`dist/${route}`), { recursive: true });
  writeFileSync(inProject(`dist/${route}/index.html`), page);
}
writeFileSync(inProject("dist/404.html"), page);
