import { spawnSync } from "node:child_process";

const MISTAKES = {
  "compiler/compiles": [
    "const useKey = (f) => ({ [f()]: useStored(f) });",
    "const Try = ({ f }) => { try { f(); } finally { f(); } return <b />; };",
    "const Ref = () => <b>{useRef().current}</b>;",
    'const Out = () => { "use no memo"; return <b />; };',
  ],
  "no-restricted-syntax": ["wrap(function Inner() { return <b />; });"],
  "react-hooks/rules-of-hooks": [
    "const Maybe = ({ store }) => <b>{store && useStored(store)}</b>;",
  ],
};
const IMPORTS =
  'import { useRef } from "react"; import { useStored } from "../state/storage";';
const SOUND = "const Sound = ({ store }) => <b>{useStored(store)}</b>;";

const lint = (lines) =>
  spawnSync("npx eslint --stdin --stdin-filename src/ui/A.js --format json", {
    shell: true,
    input: lines.join("\n"),
  }).stdout;

test("ESLint names each line that the React Compiler skips, and a conditional hook", () => {
  const lines = [IMPORTS, SOUND, ...Object.values(MISTAKES).flat()];
  const [{ messages }] = JSON.parse(lint(lines));
  for (const [rule, mistakes] of Object.entries(MISTAKES)) {
    const named = messages
      .filter(({ ruleId }) => ruleId === rule)
      .map(({ line }) => lines[line - 1]);
    expect(named).toEqual(expect.arrayContaining(mistakes));
    expect(named).not.toContain(SOUND);
  }
});
