import axios from "axios";

const TIMEOUT = 10_000;

/** A RateSource that asks `url?base=USD`. */
export const createServerSource = (url, timeout = TIMEOUT) => ({
  getRates: async (base) => {
    // On iOS, axios's own timeout starts again with every byte that arrives.
    const signal = AbortSignal.timeout(timeout);
    return (await axios.get(url, { params: { base }, signal })).data;
  },
});
