// What a number field asks of the system's text box. numberInput.web.js does the same in a browser.

// selectTextOnFocus will not do: iOS heeds it only for focus(), not for a tap, and
// Android selects again at the next layout, so that a digit overwrites the number.
// A phone drops this command if a key was pressed meanwhile.
export const selectText = (input, start, end) => input.setSelection(start, end);

export const keepLinesApart = () => undefined;
