// What World time's specs share.

/** A store with these zones, each under its IANA name. */
export const only = (...zones) => ({
  "world-zones": zones.map((ianaZone, position) => ({
    id: ianaZone,
    ianaZone,
    label: ianaZone,
    position,
  })),
});

/** Opens the picker, and gives the first place that it finds. */
export const search = async (id, query) => {
  await id("zone-add").tap();
  await id("zone-search").fill(query);
  return id("zone-option").first();
};
