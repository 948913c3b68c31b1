// public/index.html declares the fonts, so they load beside the script.

export const REGULAR = {
  fontFamily: "Inter-Regular, sans-serif",
  fontWeight: "400",
};
export const BOLD = { fontFamily: "Inter-Bold, sans-serif", fontWeight: "700" };

export const useFontsSettled = () => true;
