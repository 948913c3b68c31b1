/** Chromium and Safari, which both say AppleWebKit, decide by themselves. Firefox would prompt. */
export const askToKeepStorage = () => {
  if (navigator.userAgent.includes("AppleWebKit"))
    navigator.storage?.persist?.().catch(() => {});
};
