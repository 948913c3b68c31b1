// Puts the stand-in host and a release bundle into one engine.
import { readFileSync } from "node:fs";
import { createContext, Script } from "node:vm";
import { buildSync } from "esbuild";
import { inProject } from "../../scripts/files.mjs";

export const TIME_ZONE = "Europe/London";

/** A module and its imports, as one script for an engine that has no modules. */
export const toScript = (path, options) =>
  buildSync({
    entryPoints: [inProject(path)],
    bundle: true,
    write: false,
    // Hermes does not wait for an async arrow that has default parameters.
    supported: { "async-await": false },
    ...options,
  }).outputFiles[0].text;

/** A disk with these entities on it, by their names, in the first format. */
export const diskWith = (entities) =>
  Object.fromEntries(
    Object.entries(entities).map(([name, data]) => [
      `calculators/${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );

/** Returns a `launch` that starts the bundle in a new engine each time, and resolves to that engine's host. */
export const launcherOf = (bundlePath) => {
  process.env.TZ = TIME_ZONE;
  const host = new Script(
    toScript("test/phone/host/index.js", { globalName: "phone" }),
  );
  const bundle = new Script(readFileSync(bundlePath, "utf8"), bundlePath);

  return async (options) => {
    // What Hermes has and a bare context lacks.
    const engine = createContext({
      HermesInternal: { hasPromise: () => true },
      TextEncoder,
      setTimeout: (call) => setImmediate(call),
    });
    host.runInContext(engine);
    const launched = engine.phone.launch(options);
    bundle.runInContext(engine);
    await launched;
    return engine.phone;
  };
};
