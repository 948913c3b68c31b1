import { daysLater } from "../../time/days";

export const cycleDates = ({ lastStart, cycleLength }) => {
  const nextPeriod = daysLater(lastStart, cycleLength.valueOf());
  const ovulation = daysLater(nextPeriod, -14);
  return {
    ovulation,
    fertileFrom: daysLater(ovulation, -5),
    fertileTo: daysLater(ovulation, 1),
    nextPeriod,
  };
};
