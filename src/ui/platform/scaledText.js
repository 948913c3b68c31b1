// Text that follows the system's text size. scaledText.web.js makes it do so in a browser.
import { PixelRatio, useWindowDimensions } from "react-native";

export { Text as ScaledText, TextInput as ScaledInput } from "react-native";

export const useFontScale = () => useWindowDimensions().fontScale;

/** A width that grows with the size of text, up to `widest`. */
export const scaledWidth = (width, widest = 1000) =>
  Math.min(width * PixelRatio.getFontScale(), widest);
