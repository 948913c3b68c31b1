import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, useStore } from "zustand";
import { decode, encode } from "./envelope";
import { NOTICES, notify, setUnsaved, UNSAVED } from "./storageHealth";

const PREFIX = "calculators/";
const RETRY_DELAY = 3000;

const opened = new Map();
const clearListeners = new Set();

/**
 * One stored entity, in memory and under its own AsyncStorage key.
 *
 * `update` takes a pure function of the value. It shows at once, and is kept
 * until it is on disk: a read that lands meanwhile has it applied again, so
 * neither what was stored nor what the user did is lost.
 *
 * Each of `migrations` takes the data of one format version to the next, from
 * version 1 on, so adding one is what raises this entity's version.
 */
export const createStored = ({ name, initial, shape, migrations = [] }) => {
  const key = PREFIX + name;
  const format = { initial, shape, migrations };
  const memory = createStore(() => ({ value: initial, isLoading: true }));
  let unsavedChanges = [];
  let isWritable = false;
  let retryTimer;

  // Reads and writes of a key take turns. No job rejects.
  let queue = Promise.resolve();
  const inTurn = (job) => (queue = queue.then(job));

  const retry = (job) => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => inTurn(job), RETRY_DELAY);
  };

  const settle = (reasonUnsaved, state) => {
    isWritable = !reasonUnsaved;
    setUnsaved(key, reasonUnsaved);
    memory.setState({ isLoading: false, ...state });
  };

  const write = async () => {
    const count = unsavedChanges.length;
    if (!isWritable || count === 0) return;
    try {
      const { value } = memory.getState();
      await AsyncStorage.setItem(key, encode(value, format));
      unsavedChanges = unsavedChanges.slice(count);
      setUnsaved(key, undefined);
    } catch {
      setUnsaved(key, UNSAVED.writeFailed);
      retry(write);
    }
  };

  const read = async () => {
    clearTimeout(retryTimer);
    try {
      const text = await AsyncStorage.getItem(key);
      const { value, isNewer, isDamaged } = decode(text, format);
      if (isNewer) return settle(UNSAVED.newerFormat);
      if (isDamaged) {
        await AsyncStorage.setItem(`${key}/set-aside/${Date.now()}`, text);
        notify(NOTICES.setAside);
        // Writing the good part back means that the user is told only once.
        unsavedChanges.push((same) => same);
      }
      settle(undefined, {
        value: unsavedChanges.reduce((last, change) => change(last), value),
      });
    } catch {
      settle(UNSAVED.readFailed);
      retry(read);
    }
    return write();
  };

  const forget = () => {
    clearTimeout(retryTimer);
    unsavedChanges = [];
    settle(undefined, { value: initial });
  };

  opened.set(key, {
    readAgain: () => inTurn(read),
    settled: () => queue,
    inTurn,
    forget,
  });
  inTurn(read);

  return {
    memory,
    get: () => memory.getState().value,
    /** Resolves when the reads and writes asked for so far are done. */
    settled: () => queue,
    update: (change) => {
      const { value } = memory.getState();
      const next = change(value);
      if (next === value && isWritable) return;
      unsavedChanges.push(change);
      memory.setState({ value: next });
      inTurn(write);
    },
  };
};

const whole = (value) => value;

/** A stored entity's value, or what `select` takes from it. */
export const useStored = (stored, select = whole) =>
  useStore(stored.memory, ({ value }) => select(value));

export const useIsLoading = (stored) =>
  useStore(stored.memory, ({ isLoading }) => isLoading);

/** Reads a key again, or all of them, after something else has written there. */
export const readAgain = (changedKey) =>
  Promise.all(
    [...opened]
      .filter(([key]) => !changedKey || key === changedKey)
      .map(([, store]) => store.readAgain()),
  );

/** Calls a listener after each `clearAllData`, for what is held outside the stores. */
export const onDataCleared = (listener) => void clearListeners.add(listener);

const removeAll = async (stores) => {
  await Promise.all(stores.map((store) => store.settled()));
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  stores.forEach((store) => store.forget());
  clearListeners.forEach((listener) => listener());
};

/** Empties disk and memory, with set-aside copies and stores that were never opened. */
export const clearAllData = () => {
  const stores = [...opened.values()];
  const removal = removeAll(stores);
  // A retried write must not put the old data back meanwhile.
  stores.forEach((store) => store.inTurn(() => removal.catch(() => {})));
  return removal;
};
