import { useFonts } from "expo-font";

const FILES = {
  "Inter-Regular": require("../../../assets/fonts/Inter-Regular.ttf"),
  "Inter-Bold": require("../../../assets/fonts/Inter-Bold.ttf"),
};

export const REGULAR = { fontFamily: "Inter-Regular" };
export const BOLD = { fontFamily: "Inter-Bold" };

export const useFontsSettled = () => useFonts(FILES).some(Boolean);
