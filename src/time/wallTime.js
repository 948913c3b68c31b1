// A wall time is what a clock reads: an instant plus its zone's offset, in
// milliseconds. It is read with Date's UTC getters, because the local ones keep
// the old offset on Hermes after the device changes zone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const WEEKDAYS =
  "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
export const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );

export const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

export const dayNumber = (wall) => Math.floor(wall / DAY);

export const minuteOfDay = (wall) =>
  Math.floor((wall - dayNumber(wall) * DAY) / MINUTE);

export const startOfDay = (wall) => dayNumber(wall) * DAY;

/** The calendar day, as yyyy-MM-dd. */
export const dayOf = (wall) => new Date(wall).toISOString().slice(0, 10);

/** The wall time of a day, yyyy-MM-dd, and a time, HH:mm. */
export const wallOf = (day, time) => Date.parse(`${day}T${time}:00Z`);

export const midnightOf = (day) => wallOf(day, "00:00");

export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/** "17:30" or "5:30 PM". */
export const formatTime = (wall, uses24Hours) => {
  const minutes = minuteOfDay(wall);
  const hour = Math.floor(minutes / 60);
  const minute = twoDigits(minutes % 60);
  return uses24Hours
    ? `${twoDigits(hour)}:${minute}`
    : `${hour % 12 || 12}:${minute} ${hour < 12 ? "AM" : "PM"}`;
};

/** The time of day, as HH:mm. */
export const timeOf = (wall) => formatTime(wall, true);

/** From 0 for Sunday to 6 for Saturday. Day 0 was a Thursday. */
export const weekdayOf = (wall) => (((dayNumber(wall) + 4) % 7) + 7) % 7;

/** "Wednesday". */
export const formatWeekday = (wall) => WEEKDAYS[weekdayOf(wall)];

/** "Wed 10 Mar". */
export const formatShortDate = (wall) => {
  const date = new Date(wall);
  const month = MONTH_NAMES[date.getUTCMonth()].slice(0, 3);
  return `${formatWeekday(wall).slice(0, 3)} ${date.getUTCDate()} ${month}`;
};

/** "10 March 2027". */
export const formatLongDate = (wall) => {
  const date = new Date(wall);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
};
