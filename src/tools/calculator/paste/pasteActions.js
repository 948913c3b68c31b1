// What a paste does to the sum, and what the user is asked about it.
import { getStringAsync } from "expo-clipboard";
import { AccessibilityInfo, Platform } from "react-native";
import { create } from "zustand";
import { deviceMarks } from "../../../numbers/marks";
import { showToast } from "../../../ui/feedback/toast";
import { formatQuestion } from "../../../ui/fields/Readings";
import { insert } from "../actions/sumActions";
import { readPaste } from "./readPaste";

/** The question that a paste has raised, until it is answered or closed. */
export const usePasteQuestion = create(() => null);

export const closePasteQuestion = () => usePasteQuestion.setState(null, true);

const insertRange = (cells, count) => {
  if (insert(cells, { isOneAmount: true }))
    showToast(`Added ${count} ${count === 1 ? "amount" : "amounts"}`);
};

/** Acts on what `readPaste` gave, or on what the user's answer led to. */
export const takePaste = ({ cells, count, question, refusal }) => {
  const isFollowUp = question && usePasteQuestion.getState();
  usePasteQuestion.setState(question ?? null, true);
  // The dialog stays open, so a screen reader would not notice its new question.
  if (isFollowUp)
    AccessibilityInfo.announceForAccessibility(
      question.title ?? formatQuestion(question),
    );
  if (refusal) showToast(refusal);
  else if (count) insertRange(cells, count);
  else if (cells) insert(cells);
};

export const paste = (text) => takePaste(readPaste(text, deviceMarks()));

export const pasteFromClipboard = () =>
  getStringAsync().then(
    // iOS gives the same empty text when its prompt is refused.
    (text) =>
      text === "" && Platform.OS === "ios"
        ? showToast("Nothing was pasted.", {
            detail: "Copy a number or a sum, and choose Allow Paste if asked.",
          })
        : paste(text),
    () => showToast("Couldn't read the clipboard."),
  );
