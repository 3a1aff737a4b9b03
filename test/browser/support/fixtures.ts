import { test as baseTest, expect } from "@playwright/test";
import { installSynchronousHistory } from "@/test/browser/support/synchronous-history";

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && hostname !== "localhost";
}

/** Playwright's `test`, failing on any console error, uncaught exception or request that leaves localhost. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  context: async ({ context }, runTest) => {
    await context.addInitScript(installSynchronousHistory);
    await runTest(context);
  },
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors: string[] = [];
      context.on("console", (message) => {
        if (message.type() === "error") {
          pageErrors.push(`Console error: ${message.text()}`);
        }
      });
      context.on("weberror", (webError) => pageErrors.push(`Uncaught exception: ${webError.error().stack}`));
      await context.route(isExternalUrl, (route) => {
        pageErrors.push(`External request: ${route.request().url()}`);
        return route.abort();
      });
      if (process.env.PREVIEW_URL) {
        // A dev server uses these sockets to reload the page when a source file changes.
        await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      }
      await runTest(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
