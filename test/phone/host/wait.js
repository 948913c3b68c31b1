import { nextTask, runNextTimer, uptime } from "./clock";
import { throwIfReported } from "./errors";
import { mountNewViews } from "./layout";

/** Lets so many virtual milliseconds pass, and the app do all that is due in them. Rejects if the app fails. */
export const wait = async (milliseconds = 0) => {
  const end = uptime() + milliseconds;
  do await nextTask();
  while (mountNewViews() || runNextTimer(end));
  throwIfReported();
};
