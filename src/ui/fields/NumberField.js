import { useEffect, useRef } from "react";
import { MAX_FIELD_LENGTH } from "../../numbers/reading/readField";
import { Button } from "../Button";
import { Note } from "../Text";
import { useStyle } from "./Field.style";
import { memoField } from "./memoField";
import { keepLinesApart, selectText } from "./numberInput";
import { formatQuestion, Readings } from "./Readings";
import { TextField } from "./TextField";

const SHORT_ENTRY = 8;

const negated = (text) =>
  /^\s*[-−]/.test(text) ? text.replace(/[-−]/, "") : `-${text}`;

// The answer becomes the field's text, which then reads one way only.
const Question = ({ field: { question, onChange } }) => (
  <>
    <Note role="alert" aria-live="polite" tone="accent">
      {formatQuestion(question)}
    </Note>
    <Readings question={question} onChoose={({ text }) => onChange(text)} />
  </>
);

/** Focus selects the number. `signed` adds a ± button, since the iPhone's number pad has no minus. */
export const NumberField = memoField(function NumberField({
  field,
  signed,
  ...props
}) {
  const style = useStyle();
  const input = useRef();
  const justSigned = useRef();

  useEffect(() => keepLinesApart(input.current), []);

  const changeSign = () => {
    justSigned.current = negated(field.text);
    field.onChange(justSigned.current);
  };

  // What is typed next replaces the digits, but not a minus that ± put there for it.
  const selectNumber = () => {
    const { text } = field;
    const keepsSign =
      text === "-" || (text === justSigned.current && text[0] === "-");
    justSigned.current = undefined;
    selectText(input.current, keepsSign ? 1 : 0, text.length);
  };

  const stayAfterSign = ({ nativeEvent: { selection } }) => {
    if (selection.end === 0) selectText(input.current, 1, 1);
  };

  return (
    <TextField
      ref={input}
      field={field}
      limit={MAX_FIELD_LENGTH}
      inputMode={field.whole ? "numeric" : "decimal"}
      autoCorrect={false}
      onFocus={selectNumber}
      onSelectionChange={field.text === "-" ? stayAfterSign : undefined}
      style={field.text.length > SHORT_ENTRY ? style.longEntry : style.entry}
      after={
        signed && (
          <Button
            look="outlined"
            label="±"
            aria-label="Change sign"
            repeats
            onPress={changeSign}
          />
        )
      }
      below={field.question && <Question field={field} />}
      {...props}
    />
  );
});
