import { formatDigits } from "../formatNumber";
import { otherMark } from "./figures";

/**
 * Reads the amounts of one text by one convention: what `build(digitsOf)` makes
 * of them, or `{ question }` with what it makes of each reading.
 */
export const readTogether = (amounts, marks, build) => {
  const buildWith = (agreed) =>
    build(({ ways, point }) => ways[agreed] ?? ways[point]);

  const certain = new Set(
    amounts.filter(({ isCertain }) => isCertain).map(({ point }) => point),
  );
  if (certain.size === 1) return buildWith([...certain][0]);
  const doubtful = amounts.find(({ ways, point }) => ways && !point);
  if (!doubtful) return buildWith(undefined);

  const mark = doubtful.figures.match(/[.,]/)[0];
  const reading = (point) => ({
    ...buildWith(point),
    text:
      doubtful.sign +
      formatDigits(doubtful.ways[point], { point: marks.point }),
  });
  return {
    question: {
      written: doubtful.sign + doubtful.figures,
      thousands: reading(otherMark(mark)),
      decimal: reading(mark),
    },
  };
};
