import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const require = createRequire(import.meta.url);

/** The absolute path of a file, given from the project's root. */
export const inProject = (path) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Writes an object with one record a line, so that a refresh reads well as a diff. */
export const writeData = (path, data) => {
  const text = (value, depth) => {
    if (depth === 2 || typeof value !== "object") return JSON.stringify(value);
    const lines = Object.entries(value).map(
      ([key, item]) =>
        (Array.isArray(value) ? "" : `"${key}":`) + text(item, depth + 1),
    );
    const [open, close] = Array.isArray(value) ? "[]" : "{}";
    return `${open}\n${lines.join(",\n")}\n${close}`;
  };
  writeFileSync(inProject(path), `${text(data, 0)}\n`);
};
