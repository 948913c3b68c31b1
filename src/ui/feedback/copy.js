import { setStringAsync } from "expo-clipboard";
import { showToast } from "./toast";

export const copy = async (text) => {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast("Copied", { duration: 1500 });
  else showToast("Couldn't copy.");
};
