import NetInfo from "@react-native-community/netinfo";
import { createServer } from "node:http";
import { device, resetDevice } from "../../../test/device";
import { storedData } from "../../../test/disk";
import { clearAllData } from "../../state/storage";
import { HOUR } from "../../time/wallTime";
import bundled from "./data/rates.json";
import { rateCache, refreshRates, useIsRefreshing } from "./rateCache";
import { createServerSource } from "./serverSource";

const QUOTES = {
  base: "USD",
  date: bundled.date,
  rates: { USD: 1, EUR: 0.92, KRW: 1330 },
};

let answer;
let requests;
let source;
const server = createServer((request, response) => {
  requests.push(request.url);
  answer(response);
});
const send = (body) => (response) =>
  response.end(typeof body === "string" ? body : JSON.stringify(body));

const cacheAged = async (hours, fields) => {
  const cache = {
    ...QUOTES,
    fetchedAt: new Date(Date.now() - hours * HOUR).toISOString(),
    ...fields,
  };
  rateCache.update(() => cache);
  await rateCache.settled();
  return cache;
};

beforeAll(async () => {
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  source = createServerSource(
    `http://127.0.0.1:${server.address().port}/rates`,
    500,
  );
});
afterAll(() => server.close().closeAllConnections());
beforeEach(async () => {
  requests = [];
  answer = send({ ...QUOTES, rates: { USD: 1, EUR: 0.5 } });
  resetDevice();
  await clearAllData();
});

test("the cache is renewed after 12 hours, or by hand", async () => {
  await cacheAged(11.9);
  await refreshRates({ source });
  expect(requests).toEqual([]);
  await refreshRates({ source, isManual: true });
  await cacheAged(12.1);
  await refreshRates({ source });
  expect(requests).toEqual(["/rates?base=USD", "/rates?base=USD"]);
  expect(rateCache.get().rates.EUR).toBe(0.5);
});

test.each([
  ["is too slow", () => {}],
  [
    "never finishes its answer",
    (response) => {
      const drip = setInterval(() => response.write(" "), 50);
      response.on("close", () => clearInterval(drip));
    },
  ],
  ["refuses", (response) => response.writeHead(503).end()],
  ["hangs up", (response) => response.destroy()],
  ["sends a page", send("<html>Sign in to the Wi-Fi</html>")],
  ["is cut short", send('{"base":"USD","date":')],
  ["sends a zero rate", send({ ...QUOTES, rates: { USD: 1, EUR: 0 } })],
  ["sends a rate as text", send({ ...QUOTES, rates: { USD: 1, EUR: "0.9" } })],
  ["sends no rates", send({ ...QUOTES, rates: undefined })],
  ["sends only the base", send({ ...QUOTES, rates: { USD: 1 } })],
  ["sends no real date", send({ ...QUOTES, date: "2027-02-30" })],
  ["sends a date in the future", send({ ...QUOTES, date: "2999-01-01" })],
])("the cache survives a server that %s", async (fault, respond) => {
  const cache = await cacheAged(13);
  answer = respond;
  const refreshed = refreshRates({ source });
  expect(useIsRefreshing.getState()).toBe(true);
  expect([
    await refreshed,
    useIsRefreshing.getState(),
    storedData("rate-cache"),
  ]).toEqual([false, false, cache]);
});

test("a newer bundled file beats an older cache, and older rates never beat newer ones", async () => {
  await cacheAged(1, { date: "2024-03-01" });
  await refreshRates();
  expect(rateCache.get().rates).toEqual(bundled.rates);
  answer = send({ ...QUOTES, date: "2024-03-01" });
  await refreshRates({ source, isManual: true });
  expect(rateCache.get().rates).toEqual(bundled.rates);
});

test("offline, nothing is fetched", async () => {
  device.isConnected = false;
  expect([
    await refreshRates({ source, isManual: true }),
    rateCache.get(),
    requests,
  ]).toEqual([false, null, []]);
});

test("NetInfo probes no one", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
