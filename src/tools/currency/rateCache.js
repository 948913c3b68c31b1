import { create } from "zustand";
import {
  currencyCode,
  mapOf,
  orNull,
  recordOf,
  timestamp,
  when,
} from "../../state/shapes";
import { createStored } from "../../state/storage";
import { isDay } from "../../time/days";
import { DAY, HOUR, midnightOf } from "../../time/wallTime";
import { isOffline } from "./connection";
import { bundledSource, rateSource } from "./rateSource";

const BASE = "USD";
const FRESH_FOR = 12 * HOUR;

const cacheFields = recordOf({
  base: currencyCode,
  date: when(isDay),
  rates: mapOf(when((rate) => Number.isFinite(rate) && rate > 0)),
  fetchedAt: timestamp,
});

const usableCache = (data) => {
  const cache = cacheFields(data);
  return cache &&
    cache.base in cache.rates &&
    Object.keys(cache.rates).length > 1
    ? cache
    : undefined;
};

export const rateCache = createStored({
  name: "rate-cache",
  initial: null,
  shape: orNull(usableCache),
});

export const useIsRefreshing = create(() => false);

/** Older rates never replace newer ones. */
const keepIfNewest = (cache) =>
  rateCache.update((held) => (held?.date > cache.date ? held : cache));

const refresh = async ({ isManual, source }) => {
  const [offline, bundled] = await Promise.all([
    isOffline(),
    bundledSource.getRates(BASE),
    rateCache.settled(),
  ]);
  const held = rateCache.get();
  if (held ? bundled.date > held.date : !offline) keepIfNewest(bundled);
  if (offline) return !isManual;

  const age = Date.now() - Date.parse(rateCache.get().fetchedAt);
  if (!isManual && age >= 0 && age <= FRESH_FOR) return true;

  const fetched = usableCache({
    ...(await source.getRates(BASE)),
    fetchedAt: new Date().toISOString(),
  });
  // Rates from a server that are dated in the future would never be replaced.
  if (
    !fetched ||
    (source !== bundledSource && midnightOf(fetched.date) > Date.now() + DAY)
  )
    return false;
  keepIfNewest(fetched);
  return true;
};

let running;

/** Renews the cache if it is due, or `isManual`. Resolves to false if that failed; the cache is then as it was. */
export const refreshRates = ({
  isManual = false,
  source = rateSource,
} = {}) => {
  useIsRefreshing.setState(true);
  running ??= refresh({ isManual, source })
    .catch(() => false)
    .finally(() => {
      running = undefined;
      useIsRefreshing.setState(false);
    });
  return running;
};
