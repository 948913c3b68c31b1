/** Counts React's commits in `window.renders`, as its developer tools do, from the next load on. */
export const countRenders = (page) =>
  page.addInitScript(() => {
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.renders++,
    };
  });
