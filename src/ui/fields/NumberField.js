import { Platform } from "react-native";
import { MAX_FIELD_LENGTH } from "../../numbers/readField";
import { Button } from "../Button";
import { useStyle } from "./Field.style";
import { TextField } from "./TextField";

const SHORT_ENTRY = 8;

// In a browser selectTextOnFocus waits for a timer, and so can select, and
// then overwrite, a first digit that was typed quickly.
const SELECT_ON_FOCUS = Platform.select({
  web: { onFocus: ({ target }) => target.select() },
  default: { selectTextOnFocus: true },
});

const negated = (text) =>
  /^\s*[-−]/.test(text) ? text.replace(/[-−]/, "") : `-${text}`;

/** `signed` adds a ± button, since the iPhone's number pad has no minus. */
export const NumberField = ({ field, signed, ...props }) => {
  const style = useStyle();
  return (
    <TextField
      field={field}
      limit={MAX_FIELD_LENGTH}
      inputMode={field.whole ? "numeric" : "decimal"}
      {...SELECT_ON_FOCUS}
      autoCorrect={false}
      style={[field.text.length > SHORT_ENTRY && style.longEntry]}
      after={
        signed && (
          <Button
            look="outlined"
            label="±"
            aria-label="Change sign"
            onPress={() => field.onChange(negated(field.text))}
          />
        )
      }
      {...props}
    />
  );
};
