import { useEffect } from "react";
import { ReadingsDialog } from "../../../ui/fields/Readings";
import {
  closePasteQuestion,
  takePaste,
  usePasteQuestion,
} from "./pasteActions";

export const PasteQuestion = () => {
  const question = usePasteQuestion();
  useEffect(() => closePasteQuestion, []);
  return (
    question && (
      <ReadingsDialog
        question={question}
        onChoose={takePaste}
        onClose={closePasteQuestion}
      />
    )
  );
};
