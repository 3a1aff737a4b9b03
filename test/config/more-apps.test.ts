/**
 * jsdom provides a working XMLHttpRequest, so axios runs the adapter that it runs on a phone.
 * @jest-environment jsdom
 * @jest-environment-options {"customExportConditions": ["browser"], "url": "http://127.0.0.1/"}
 */
import { once } from "node:events";
import { createServer } from "node:http";
import { createExpoMoreApps, fetchStoreListings } from "@/adapters/expo/more-apps";

const LISTINGS = [{ name: "Éclat", description: "A perfume diary.", storeUrl: "https://example.com/eclat" }];
const BODY = JSON.stringify(LISTINGS);
const MAX_RESPONSE_BYTES = 65_536;

// The shared setup calls this function, which only the default test environment defines.
globalThis.setProcessTimeZone = () => {};

let server;

/** Starts a server on a free loopback port. `requests` collects every request that it receives. */
async function startServer(writeResponse) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    response.setHeader("Access-Control-Allow-Origin", "http://127.0.0.1");
    response.setHeader("Access-Control-Allow-Credentials", "true");
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    writeResponse(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}/apps.json`, requests };
}

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

test("a valid response gives its listings after one GET request", async () => {
  const { url, requests } = await startServer((response) => response.end(BODY));
  expect(await fetchStoreListings(url)).toEqual(LISTINGS);
  expect(requests.map((request) => `${request.method} ${request.url}`)).toEqual(["GET /apps.json"]);
});

test("a response that starts with a byte order mark is accepted", async () => {
  const { url } = await startServer((response) => response.end(`\uFEFF${BODY}`));
  expect(await fetchStoreListings(url)).toEqual(LISTINGS);
});

test("the request has credentials turned off, which on a phone disables cookies", async () => {
  const setWithCredentials = jest.spyOn(XMLHttpRequest.prototype, "withCredentials", "set");
  const { url } = await startServer((response) => response.end(BODY));
  await fetchStoreListings(url);
  expect(setWithCredentials.mock.calls).toEqual([[false]]);
});

test("a server that never responds is abandoned after 5 seconds", async () => {
  const { url } = await startServer(() => {});
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  const onRejected = jest.fn();
  fetchStoreListings(url).catch(onRejected);
  await once(server, "request");

  await jest.advanceTimersByTimeAsync(4999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: "ERR_CANCELED" }));
});

test("a server that keeps sending single bytes is abandoned", async () => {
  const { url } = await startServer((response) => {
    const intervalId = setInterval(() => response.write(" "), 100);
    response.on("close", () => clearInterval(intervalId));
  });
  await expect(fetchStoreListings(url)).rejects.toMatchObject({ code: "ERR_CANCELED" });
});

test("a response of exactly the size limit is accepted", async () => {
  const paddedBody = BODY + " ".repeat(MAX_RESPONSE_BYTES - Buffer.byteLength(BODY));
  const { url } = await startServer((response) => response.end(paddedBody));
  expect(await fetchStoreListings(url)).toEqual(LISTINGS);
});

test("a response above the size limit is rejected", async () => {
  const { url } = await startServer((response) => response.end(BODY + " ".repeat(MAX_RESPONSE_BYTES)));
  await expect(fetchStoreListings(url)).rejects.toMatchObject({ code: "ERR_CANCELED" });
});

test.each([
  ["status 500", (response) => response.writeHead(500).end(BODY), "AxiosError"],
  ["an HTML page", (response) => response.end("<html>Sign in to the Wi-Fi</html>"), "ZodError"],
  ["truncated JSON", (response) => response.end(BODY.slice(0, -5)), "ZodError"],
  ["an empty body", (response) => response.end(), "ZodError"],
  ["an invalid listing", (response) => response.end('[{"name":"Éclat"}]'), "ZodError"],
])("a response with %s is rejected", async (_, writeResponse, expectedErrorName) => {
  const { url } = await startServer(writeResponse);
  await expect(fetchStoreListings(url)).rejects.toMatchObject({ name: expectedErrorName });
});

test("a dropped connection is rejected", async () => {
  // jsdom logs every network error.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { url } = await startServer((response) => response.destroy());
  await expect(fetchStoreListings(url)).rejects.toMatchObject({ code: "ERR_NETWORK" });
});

test("an http URL is rejected without a request", async () => {
  const { url, requests } = await startServer((response) => response.end(BODY));
  await expect(createExpoMoreApps(url).list()).rejects.toMatchObject({ name: "ZodError" });
  expect(requests).toEqual([]);
});

test.each([undefined, ""])("the URL %p gives no listings", async (url) => {
  expect(await createExpoMoreApps(url).list()).toEqual([]);
});
