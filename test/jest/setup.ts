// The factory runs on first import, so test files without property tests do not load fast-check.
jest.mock("fast-check", () => {
  const fastCheck = jest.requireActual("fast-check");
  fastCheck.configureGlobal({ seed: 20_250_310 });
  return fastCheck;
});

afterEach(() => globalThis.setProcessTimeZone());
