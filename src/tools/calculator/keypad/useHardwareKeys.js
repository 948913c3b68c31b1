/** React Native reports hardware keys only to text fields, so phones use the pad. */
export const useHardwareKeys = () => {};
