// What a number field asks of the system's text box. numberInput.web.js does the same in a browser.
import { Platform } from "react-native";

const INNER_HEIGHT = 46;
const LINE_HEIGHT = 1.21;

export const SMALLEST_SIZE = 12;

/**
 * A box for one line will not do. An iPhone's joins pasted lines with spaces, so
 * that 100 over 200 reads as 100 200, and Android's keeps every drag from the
 * form if its text is centred. Only Android centres a text of this `size` in height.
 */
export const boxProps = (size) => ({
  multiline: true,
  ...(Platform.OS === "ios" && {
    scrollEnabled: false,
    style: {
      paddingVertical: Math.max((INNER_HEIGHT - size * LINE_HEIGHT) / 2, 4),
    },
  }),
});

// selectTextOnFocus will not do: iOS heeds it only for focus(), not for a tap, and
// Android selects again at the next layout, so that a digit overwrites the number.
// A phone drops this command if a key was pressed meanwhile.
export const selectText = (input, start, end) => input.setSelection(start, end);

export const keepLinesApart = () => undefined;
