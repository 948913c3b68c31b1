import { useEffect } from "react";
import { Button } from "../../../ui/Button";
import { Dialog } from "../../../ui/feedback/Dialog";
import { formatQuestion, Readings } from "../../../ui/fields/Readings";
import { Text } from "../../../ui/Text";
import {
  closePasteQuestion,
  takePaste,
  usePasteQuestion,
} from "./pasteActions";

const Choices = ({ question: { message, choices } }) => (
  <>
    <Text>{message}</Text>
    {Object.entries(choices).map(([label, read]) => (
      <Button
        key={label}
        look="outlined"
        label={label}
        onPress={() => takePaste(read())}
      />
    ))}
  </>
);

export const PasteQuestion = () => {
  const question = usePasteQuestion();
  useEffect(() => closePasteQuestion, []);
  return (
    question && (
      <Dialog
        title={question.title ?? formatQuestion(question)}
        onClose={closePasteQuestion}
        buttons={
          <Button testID="cancel" label="Cancel" onPress={closePasteQuestion} />
        }
      >
        {question.choices ? (
          <Choices question={question} />
        ) : (
          <Readings question={question} onChoose={takePaste} />
        )}
      </Dialog>
    )
  );
};
