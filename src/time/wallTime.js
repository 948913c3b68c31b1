// A wall time is what a clock reads: an instant plus its zone's offset, in
// milliseconds. It is read with Date's UTC getters, because the local ones keep
// the old offset on Hermes after the device changes zone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const WEEKDAYS = "Sun Mon Tue Wed Thu Fri Sat".split(" ");
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );

const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

export const dayNumber = (wall) => Math.floor(wall / DAY);

export const minuteOfDay = (wall) =>
  Math.floor((wall - dayNumber(wall) * DAY) / MINUTE);

/** The calendar day, as yyyy-MM-dd. */
export const dayOf = (wall) => new Date(wall).toISOString().slice(0, 10);

export const midnightOf = (day) => Date.parse(`${day}T00:00:00Z`);

/** "17:30" or "5:30 PM". */
export const formatTime = (wall, uses24Hours) => {
  const minutes = minuteOfDay(wall);
  const hour = Math.floor(minutes / 60);
  const minute = twoDigits(minutes % 60);
  return uses24Hours
    ? `${twoDigits(hour)}:${minute}`
    : `${hour % 12 || 12}:${minute} ${hour < 12 ? "AM" : "PM"}`;
};

/** "Wed 10 Mar". */
export const formatShortDate = (wall) => {
  const date = new Date(wall);
  const month = MONTH_NAMES[date.getUTCMonth()].slice(0, 3);
  return `${WEEKDAYS[date.getUTCDay()]} ${date.getUTCDate()} ${month}`;
};

/** "10 March 2027". */
export const formatLongDate = (wall) => {
  const date = new Date(wall);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
};
