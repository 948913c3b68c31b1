// Offsets and differences between clocks, in minutes, as text.
import { remembered } from "../memo/remembered";

const signOf = (minutes) => (minutes < 0 ? "−" : "+");

const split = (minutes) => [
  Math.floor(Math.abs(minutes) / 60),
  Math.abs(minutes) % 60,
];

export const formatLength = (minutes) => {
  const [hours, rest] = split(minutes);
  return [hours && `${hours}h`, rest && `${rest}m`].filter(Boolean).join(" ");
};

export const formatDifference = remembered((minutes) =>
  minutes === 0 ? "Same time" : signOf(minutes) + formatLength(minutes),
);

export const formatUtcOffset = remembered((minutes) => {
  const [hours, rest] = split(minutes);
  const size = rest ? `${hours}:${String(rest).padStart(2, "0")}` : hours;
  return minutes === 0 ? "UTC" : `UTC${signOf(minutes)}${size}`;
});
