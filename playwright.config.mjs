import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/chromium.mjs";

const PORT = Number(process.env.E2E_PORT ?? 4178);

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "dot",
  webServer: {
    command: `node scripts/serve.mjs ${PORT}`,
    url: `http://127.0.0.1:${PORT}`,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: launchOptions(),
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    serviceWorkers: "block",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
  },
});
