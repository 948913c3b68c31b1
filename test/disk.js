/** A stand-in for AsyncStorage. Tests read and write `disk`, and spy on the calls to make them fail. */
export const disk = new Map();

export const storage = {
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, text) => void disk.set(key, text),
  getAllKeys: async () => [...disk.keys()],
  multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
};

export const storedData = (name) =>
  JSON.parse(disk.get(`calculators/${name}`) ?? "{}").data;
