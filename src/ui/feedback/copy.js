import { setStringAsync } from "expo-clipboard";
import { showToast } from "./toast";

export const copy = async (text, toastOptions) => {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? "Copied" : "Couldn't copy.", {
    duration: 1500,
    ...toastOptions,
  });
};
