const errors = [];

/** Takes whatever the app threw, or gave to console.error. */
export const report = (error) => void errors.push(error?.stack ?? error);

export const throwIfReported = () => {
  if (errors.length > 0) throw new Error(`The app failed: ${errors[0]}`);
};
