import { dayNumber, formatLongDate } from "../../../time/wallTime";

const WEEKDAYS =
  "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

/** A day's heading, from two wall times: "Today, Wednesday" or "Tuesday, 2 March 2027". */
export const formatDay = (wall, now) => {
  const weekday = WEEKDAYS[new Date(wall).getUTCDay()];
  const near = ["Today", "Yesterday"][dayNumber(now) - dayNumber(wall)];
  return near ? `${near}, ${weekday}` : `${weekday}, ${formatLongDate(wall)}`;
};
