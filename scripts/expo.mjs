// Runs the Expo CLI so that it needs no account or network and sends no telemetry.
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { inProject, require } from "./files.mjs";

const OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  // Headless mode fetches no developer tools, but also shows no QR code or menu.
  EXPO_UNSTABLE_HEADLESS:
    process.stdout.isTTY && process.argv[2] === "start" ? "0" : "1",
};

export const expo = (args, cwd = inProject("")) => {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...args],
    {
      cwd,
      stdio: "inherit",
      env: { ...OFFLINE, ...process.env },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
};

if (process.argv[1] === fileURLToPath(import.meta.url))
  expo(process.argv.slice(2));
