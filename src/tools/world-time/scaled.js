import { PixelRatio, Platform } from "react-native";

const USUAL_REM = 16;

/** A width that grows with the size of text, up to `widest`. */
export const scaled = (width, widest = 1000) =>
  Platform.OS === "web"
    ? `min(${width / USUAL_REM}rem, ${widest}px)`
    : Math.min(width * PixelRatio.getFontScale(), widest);
