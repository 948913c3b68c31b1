/** The last part of an IANA name, as it is written: "New York". */
export const cityIn = (name) => name.split("/").at(-1).replace(/_/g, " ");
