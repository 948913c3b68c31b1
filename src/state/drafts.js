import { listOf, mapOf, recordOf, text } from "./shapes";
import { createStored, useStored } from "./storage";

const NO_FIELDS = {};

/** What was last typed into each tool, as text. */
export const drafts = createStored({
  name: "tool-drafts",
  initial: [],
  shape: listOf(
    recordOf({ toolId: text, fields: mapOf(text) }),
    (draft) => draft.toolId,
  ),
});

const fieldsOf = (all, toolId) =>
  all.find((draft) => draft.toolId === toolId)?.fields ?? NO_FIELDS;

const others = (all, toolId) => all.filter((draft) => draft.toolId !== toolId);

export const getDraft = (toolId) => fieldsOf(drafts.get(), toolId);

export const useDraft = (toolId) =>
  useStored(drafts, (all) => fieldsOf(all, toolId));

export const editDraft = (toolId, patch) =>
  drafts.update((all) => [
    ...others(all, toolId),
    { toolId, fields: { ...fieldsOf(all, toolId), ...patch } },
  ]);

export const discardDraft = (toolId) =>
  drafts.update((all) => others(all, toolId));
