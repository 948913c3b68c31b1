// A phone keeps an app's data unasked. storageRequest.web.js asks a browser to.
export const askToKeepStorage = () => {};
