import { useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { MAX_FIELD_LENGTH } from "../numbers/readField";
import { Button } from "./Button";
import { Field } from "./Field";
import { useStyle } from "./Field.style";
import { useColors } from "./theme";

const SHORT_ENTRY = 8;

// In a browser selectTextOnFocus waits for a timer, and so can select, and
// then overwrite, a first digit that was typed quickly.
const SELECT_ON_FOCUS = Platform.select({
  web: { onFocus: ({ target }) => target.select() },
  default: { selectTextOnFocus: true },
});

/**
 * A text box for a `field`: `{ name, text, error, onChange }`. An edit that
 * would pass the `limit` is refused whole, where `maxLength` would silently cut it.
 */
export const TextField = ({
  label,
  field,
  limit,
  style: own,
  after,
  ...props
}) => {
  const style = useStyle();
  const colors = useColors();
  const [isRefused, setIsRefused] = useState(false);
  const error = isRefused ? `At most ${limit} characters.` : field.error;

  const change = (text) => {
    const fits = text.length <= 2 * limit && [...text].length <= limit;
    setIsRefused(!fits);
    if (fits) field.onChange(text);
  };

  return (
    <Field label={label} error={error}>
      <View style={style.inputRow}>
        <TextInput
          testID={`field-${field.name}`}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={field.text}
          onChangeText={change}
          onBlur={() => setIsRefused(false)}
          autoComplete="off"
          cursorColor={colors.accent}
          returnKeyType="done"
          disableFullscreenUI
          {...props}
          style={[
            style.box,
            style.entry,
            style.input,
            own ?? style.words,
            error && style.invalid,
          ]}
        />
        {after}
      </View>
    </Field>
  );
};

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
