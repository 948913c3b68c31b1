import { daysBetween } from "../../time/days";

export const dayCount = ({ targetDate, countStartAsOne, today }) => {
  const days = daysBetween(today, targetDate);
  if (days === 0) return { count: "D-Day" };
  return {
    count: days > 0 ? `D-${days}` : `D+${-days + (countStartAsOne ? 1 : 0)}`,
  };
};

/** Today's events, then the coming ones from the nearest, then the past ones from the latest. */
export const nearestFirst = ({ events, today }) => {
  const byDate = (a, b) =>
    (a.targetDate > b.targetDate) - (a.targetDate < b.targetDate);
  return [
    ...events.filter(({ targetDate }) => targetDate >= today).sort(byDate),
    ...events
      .filter(({ targetDate }) => targetDate < today)
      .sort((a, b) => byDate(b, a)),
  ];
};
