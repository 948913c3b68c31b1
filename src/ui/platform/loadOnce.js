import { useEffect } from "react";
import { create } from "zustand";

export const LOAD_FAILED =
  "Couldn't load this part of the app. Go online and open the app again.";

/**
 * Wraps an `import()`. `useLoaded` starts it and gives `{ loaded }` or
 * `{ hasFailed }`. Unlike Suspense, it adds no delay of its own.
 */
export const loadOnce = (importModule) => {
  const useOutcome = create(() => ({}));
  let loading;

  const start = () => {
    loading ??= importModule().then(
      (loaded) => useOutcome.setState({ loaded }, true),
      () => {
        loading = undefined;
        useOutcome.setState({ hasFailed: true });
      },
    );
    return loading;
  };

  return {
    start,
    get: () => useOutcome.getState().loaded,
    useLoaded: () => {
      useEffect(() => void start(), []);
      return useOutcome();
    },
  };
};
