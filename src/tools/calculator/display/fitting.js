/** The font size at which so many ems fill `room`, in even steps from `largest` to `smallest`. */
export const fitSize = (ems, room, largest, smallest) =>
  Math.max(smallest, Math.min(largest, 2 * Math.floor(room / ems / 2)));
