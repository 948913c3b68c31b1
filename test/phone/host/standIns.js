// A native module is written out only as far as the app waits for its answers.

const doNothing = (name) => {
  if (name === "getConstants") return () => ({});
  if (name === "addListener") return () => ({ remove() {} });
  if (name.endsWith("Async")) return async () => {};
  return () => {};
};

const isMethod = (name) =>
  typeof name === "string" && name !== "then" && /^[a-z]/i.test(name);

/** A module with these members, whose every other method does nothing. */
export const standIn = (members = {}) =>
  new Proxy(members, {
    get: (_, name) =>
      name in members || !isMethod(name)
        ? members[name]
        : (members[name] = doNothing(name)),
  });

export const withConstants = (constants) =>
  standIn({ getConstants: () => constants });

/** These modules, and a stand-in for any other. One given as undefined is absent. */
export const registryOf = (modules) =>
  new Proxy(modules, {
    get: (_, name) =>
      name in modules || !isMethod(name)
        ? modules[name]
        : (modules[name] = standIn()),
  });
