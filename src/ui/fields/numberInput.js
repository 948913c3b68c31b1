// What a number field asks of the system's text box. numberInput.web.js does the same in a browser.
import { Platform } from "react-native";

const INNER_HEIGHT = 46;
const LINE_HEIGHT = 1.21;

export const SMALLEST_SIZE = 12;

/**
 * An iPhone's one-line box joins pasted lines with spaces before the app sees
 * them, and 100 over 200 would read as 100 200. Its box for several lines keeps
 * them, but does not centre a text of this `size` by itself.
 */
export const boxProps = (size) =>
  Platform.OS === "ios"
    ? {
        multiline: true,
        scrollEnabled: false,
        style: {
          paddingVertical: Math.max((INNER_HEIGHT - size * LINE_HEIGHT) / 2, 4),
        },
      }
    : {};

// selectTextOnFocus will not do: iOS heeds it only for focus(), not for a tap, and
// Android selects again at the next layout, so that a digit overwrites the number.
// A phone drops this command if a key was pressed meanwhile.
export const selectText = (input, start, end) => input.setSelection(start, end);

export const keepLinesApart = () => undefined;
