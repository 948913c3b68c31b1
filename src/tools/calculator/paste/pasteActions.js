// What a paste does to the sum, and what the user is asked about it.
import { getStringAsync } from "expo-clipboard";
import { Platform } from "react-native";
import { create } from "zustand";
import { deviceMarks } from "../../../numbers/marks";
import { showToast } from "../../../ui/feedback/toast";
import { insert } from "../sum/sumActions";
import { readPaste } from "./readPaste";

/** The question that a paste has raised, until it is answered or closed. */
export const usePasteQuestion = create(() => null);

export const closePasteQuestion = () => usePasteQuestion.setState(null, true);

/** Acts on what `readPaste` gave, or on the reading that the user chose. */
export const takePaste = ({ cells, question, refusal }) => {
  if (question) usePasteQuestion.setState(question, true);
  else if (cells) insert(cells);
  else showToast(refusal);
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
