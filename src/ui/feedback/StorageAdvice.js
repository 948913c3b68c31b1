// Only a browser erases what is saved: see StorageAdvice.web.js.
export const StorageAdvice = () => null;
