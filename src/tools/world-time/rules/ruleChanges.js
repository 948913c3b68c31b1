// Changes that a phone's own zone rules may not have yet, from tzdata 2026f.
//
// `from` is the first instant at which the old and the new rules differ, and
// `was` is the old rules' offset then, in minutes. An engine that still answers
// `was` is stale: from then on, or `until` the old rules agree again, the zone
// has the fixed `offset` or `follows` another zone. Any other engine is left
// alone, so later rules win over these.
export const RULE_CHANGES = new Map(
  Object.entries({
    "Africa/Casablanca": { from: "2026-09-20T01:00Z", was: 60, offset: 0 },
    "Africa/El_Aaiun": { from: "2026-09-20T01:00Z", was: 60, offset: 0 },
    "America/Asuncion": { from: "2025-03-23T03:00Z", was: -240, offset: -180 },
    "America/Edmonton": { from: "2026-11-01T08:00Z", was: -420, offset: -360 },
    "America/Havana": {
      from: "2026-11-01T05:00Z",
      until: "2027-03-14T05:00Z",
      was: -300,
      offset: -240,
    },
    "America/Inuvik": { from: "2026-11-01T08:00Z", was: -420, offset: -360 },
    "America/Vancouver": { from: "2026-11-01T09:00Z", was: -480, offset: -420 },
    "America/Winnipeg": { from: "2026-11-01T07:00Z", was: -360, offset: -300 },
    "Asia/Almaty": { from: "2024-02-29T18:00Z", was: 360, offset: 300 },
    "Asia/Qostanay": { from: "2024-02-29T18:00Z", was: 360, offset: 300 },
    "Europe/Chisinau": {
      from: "2022-03-27T00:00Z",
      was: 180,
      follows: "Europe/Bucharest",
    },
  }),
);
