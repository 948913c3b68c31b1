import { without } from "../../state/records";
import {
  flag,
  listOf,
  recordOf,
  text,
  timestamp,
  when,
} from "../../state/shapes";
import { createStored } from "../../state/storage";
import { isDay } from "../../time/days";
import { offerUndo } from "../../ui/feedback/toast";

export const MAX_TITLE_LENGTH = 40;

export const events = createStored({
  name: "d-day-events",
  initial: [],
  shape: listOf(
    recordOf({
      id: text,
      title: text,
      targetDate: when(isDay),
      countStartAsOne: flag,
      createdAt: timestamp,
    }),
  ),
});

/** Adds an event, or replaces the one with its id. They are kept oldest first, which orders those of one day. */
export const saveEvent = (event) =>
  events.update((all) =>
    [...without(all, event.id), event].sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
  );

export const deleteEvent = (event) => {
  events.update((all) => without(all, event.id));
  offerUndo(`Deleted ${event.title}`, () => saveEvent(event));
};
