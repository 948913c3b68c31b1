// For `.web.js` files only: a phone has all its code in one bundle.
import { useEffect } from "react";
import { create } from "zustand";

const RETRY_TIME = 3000;

/** Whether the app has been replaced since this page loaded, and its chunks with it. */
const isOutdated = async () => {
  const response = await fetch("/index.html", { cache: "no-cache" });
  const page = await response.text();
  const scripts = document.querySelectorAll('script[src^="/_expo/"][defer]');
  return (
    response.ok &&
    [...scripts].some((script) => !page.includes(script.getAttribute("src")))
  );
};

/**
 * Turns an `import()` into a hook that gives `{ loaded }`, or `{}` until then,
 * or `{ failure }` to show while it keeps trying. An outdated page loads anew.
 */
export const webChunk = (importModule) => {
  const useOutcome = create(() => ({}));

  const load = async () => {
    try {
      useOutcome.setState({ loaded: await importModule() }, true);
    } catch {
      if (await isOutdated().catch(() => false)) window.location.reload();
      else
        useOutcome.setState(
          {
            failure:
              "Couldn't load this part of the app. Check your connection.",
          },
          true,
        );
    }
  };

  return function useChunk() {
    const outcome = useOutcome();
    useEffect(() => {
      if (outcome.loaded) return undefined;
      const timer = setTimeout(load, outcome.failure ? RETRY_TIME : 0);
      return () => clearTimeout(timer);
    }, [outcome]);
    return outcome;
  };
};
