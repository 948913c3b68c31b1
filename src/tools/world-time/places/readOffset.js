import { toAscii } from "../../../text/toAscii";

const OFFSET =
  /^(?:utc|gmt)?([+-])(?:(\d{1,2})(?::(\d{0,2})|(\d\d)|[.,](\d*))?)?$/i;

/** A test of offsets in minutes, if the query is one, such as "GMT+5:30", "+0530" or "UTC+5.5". */
export const readOffset = (query) => {
  const match = toAscii(query).replace(/\s/g, "").match(OFFSET);
  if (!match) return undefined;
  const [, sign, hours, afterColon, joined, fraction] = match;
  const minutes = fraction
    ? String(Number(`0.${fraction}`) * 60)
    : (afterColon ?? joined ?? fraction ?? "00");
  return (offset) => {
    const size = sign === "-" ? -offset : offset;
    if (size < 0 || hours === undefined) return size >= 0;
    return (
      Math.floor(size / 60) === Number(hours) &&
      String(size % 60)
        .padStart(2, "0")
        .startsWith(minutes)
    );
  };
};
