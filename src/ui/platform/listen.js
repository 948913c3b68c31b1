/** Adds DOM listeners, `{ type: listener }`, and returns a function that removes them. */
export const listen = (target, listeners, capture = false) => {
  const controller = new AbortController();
  for (const [type, listener] of Object.entries(listeners)) {
    target?.addEventListener(type, listener, {
      capture,
      signal: controller.signal,
    });
  }
  return () => controller.abort();
};
