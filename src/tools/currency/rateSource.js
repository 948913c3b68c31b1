// A RateSource has one call, `getRates(base)`, which resolves to `{ base, date, rates }`.
import bundled from "./data/rates.json";

export const bundledSource = {
  getRates: async () => bundled,
};

/** The bundled file, unless the build names a server. Without one, axios is not shipped. */
export const rateSource = process.env.EXPO_PUBLIC_RATES_URL
  ? require("./serverSource").createServerSource(
      process.env.EXPO_PUBLIC_RATES_URL,
    )
  : bundledSource;
