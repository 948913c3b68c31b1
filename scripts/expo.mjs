// Runs the Expo CLI so that it sends no telemetry, and needs no account or
// network unless it is given --signed-in.
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { inProject, require } from "./files.mjs";

// Expo Go on an iPhone opens a project only if the CLI names the same account,
// which an offline CLI does not look up.
const SIGNED_IN = "--signed-in";

const settingsFor = (args) => ({
  EXPO_OFFLINE: args.includes(SIGNED_IN) ? "0" : "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  // Headless mode fetches no developer tools, but also shows no QR code or menu.
  EXPO_UNSTABLE_HEADLESS:
    process.stdout.isTTY && args[0] === "start" ? "0" : "1",
});

export const expo = (args, cwd = inProject("")) => {
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      ...args.filter((arg) => arg !== SIGNED_IN),
    ],
    { cwd, stdio: "inherit", env: { ...settingsFor(args), ...process.env } },
  );
  if (status !== 0) process.exit(status ?? 1);
};

if (process.argv[1] === fileURLToPath(import.meta.url))
  expo(process.argv.slice(2));
