import axios from "axios";

export const TIMEOUT = 10_000;

/** A RateSource that asks `url?base=USD`. */
export const createServerSource = (url, timeout = TIMEOUT) => ({
  getRates: async (base) =>
    (await axios.get(url, { params: { base }, timeout })).data,
});
