import { moved } from "../state/records";
import { listOf, orNull, recordOf, text } from "../state/shapes";
import { createStored } from "../state/storage";
import { TOOLS } from "./catalog";

const ALL_IDS = TOOLS.map(({ id }) => id);
const DEFAULTS = { toolIds: ALL_IDS, lastUsedToolId: null };

export const toolOrder = createStored({
  name: "tool-order",
  initial: DEFAULTS,
  shape: recordOf(
    { toolIds: listOf(text, (id) => id), lastUsedToolId: orNull(text) },
    DEFAULTS,
  ),
});

/** Every tool once: the known ones in the stored order, then those that it lacks. */
export const toolsInOrder = (toolIds) =>
  [...new Set([...toolIds, ...ALL_IDS])].flatMap((id) =>
    TOOLS.filter((tool) => tool.id === id),
  );

export const moveTool = (id, index) =>
  toolOrder.update((order) => {
    const toolIds = toolsInOrder(order.toolIds).map((tool) => tool.id);
    return { ...order, toolIds: moved(toolIds, toolIds.indexOf(id), index) };
  });

/** Marks the tool that a route such as "loan/schedule" belongs to. */
export const markUsed = (routeName) => {
  const [id] = routeName.split("/");
  if (!ALL_IDS.includes(id)) return;
  toolOrder.update((order) =>
    order.lastUsedToolId === id ? order : { ...order, lastUsedToolId: id },
  );
};
