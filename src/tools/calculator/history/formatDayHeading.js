import {
  dayNumber,
  formatLongDate,
  formatWeekday,
} from "../../../time/wallTime";

/** A day's heading, from two wall times: "Today, Wednesday" or "Tuesday, 2 March 2027". */
export const formatDayHeading = (wall, now) => {
  const weekday = formatWeekday(wall);
  const near = ["Today", "Yesterday"][dayNumber(now) - dayNumber(wall)];
  return near ? `${near}, ${weekday}` : `${weekday}, ${formatLongDate(wall)}`;
};
