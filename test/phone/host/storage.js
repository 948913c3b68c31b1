import { later } from "./clock";

/** AsyncStorage over `disk`, an object of texts by their keys. */
export const asyncStorageOn = (disk) => {
  const answer = (done, work) => later(() => done(null, work()));
  return {
    getAllKeys: (done) => answer(done, () => Object.keys(disk)),
    multiGet: (keys, done) =>
      answer(done, () => keys.map((key) => [key, disk[key] ?? null])),
    multiSet: (pairs, done) =>
      answer(done, () => pairs.forEach(([key, text]) => (disk[key] = text))),
    multiRemove: (keys, done) =>
      answer(done, () => keys.forEach((key) => delete disk[key])),
  };
};
