import { execFileSync } from "node:child_process";

const BUILD = `
  const Metro = require("metro");
  Metro.loadConfig()
    .then((config) => Metro.runBuild({ ...config, maxWorkers: 1, reporter: { update() {} } }, {
      entry: "src/tools/currency/rateSource.js",
      platform: "android",
      dev: false,
    }))
    .then(({ code }) => process.stdout.write(code));
`;

/** The rate source as a release build makes it, through Metro's real cache. */
const buildWith = (url) =>
  execFileSync(process.execPath, ["-e", BUILD], {
    env: { ...process.env, NODE_ENV: "production", EXPO_PUBLIC_RATES_URL: url },
    encoding: "utf8",
    maxBuffer: Infinity,
  });

test("a build holds its own rate server, and never an earlier build's", () => {
  const url = "https://rates.example/latest";
  expect([url, undefined].map((each) => buildWith(each).includes(url))).toEqual(
    [true, false],
  );
});
