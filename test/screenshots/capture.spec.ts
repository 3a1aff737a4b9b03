import path from "node:path";
import { expect, test as baseTest, type Page } from "@playwright/test";
import sortBy from "lodash-es/sortBy";
import type { Dataset } from "@/dev/preview-parameters";
import { openPreview } from "@/test/browser/support/open-preview";
import { applyLayout, LAYOUTS } from "@/test/screenshots/layouts";
import { enterState } from "@/test/screenshots/screen-state";
import { SCREEN_STATES } from "@/test/screenshots/screen-states";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const SETTLE_TIME_MS = 500;
const MAX_PAGE_COUNT = 6;

/** A page load takes seconds, so the states of one worker share a page. */
const test = baseTest.extend<object, { preview: { page: Page; dataset?: Dataset } }>({
  preview: [
    async ({ browser }, runTests, { project }) => {
      const { baseURL, hasTouch, locale } = project.use;
      const page = await browser.newPage({ baseURL, hasTouch, locale });
      // A dev server uses these sockets to reload the page when a source file changes.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
      await runTests({ page });
      await page.close();
    },
    { scope: "worker" },
  ],
});

async function captureViewport(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/** Scrolls the frontmost scroll view by `pageCount` of its heights. Returns false when it is already at that end. */
function scrollByPages(page: Page, pageCount: number): Promise<boolean> {
  return page.evaluate((count) => {
    const container = document.querySelector("[aria-modal]") ?? document;
    const scrollView = [...container.querySelectorAll("div")].findLast(
      (element) => element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === "auto",
    );
    if (!scrollView) {
      return false;
    }
    const initialOffset = scrollView.scrollTop;
    // The overlap shows the content that the tab bar covered.
    scrollView.scrollTop += count * (scrollView.clientHeight - 100);
    return Math.abs(scrollView.scrollTop - initialOffset) > 40;
  }, pageCount);
}

async function captureScrolledPages(page: Page, fileName: string): Promise<void> {
  await captureViewport(page, fileName);
  for (let number = 2; number <= MAX_PAGE_COUNT && (await scrollByPages(page, 1)); number++) {
    await captureViewport(page, `${fileName}-${number}`);
  }
  await scrollByPages(page, -MAX_PAGE_COUNT);
}

for (const state of sortBy(SCREEN_STATES, ({ dataset = "demo" }) => dataset, "changesData")) {
  test(state.name, async ({ preview }) => {
    const { page } = preview;
    const { name, dataset = "demo" } = state;
    await page.emulateMedia({ colorScheme: "light" });
    await page.setViewportSize(LAYOUTS.regular.viewport);
    if (preview.dataset !== dataset) {
      await openPreview(page, "/", { dataset, launchState: "normal", databaseState: "normal" });
    }
    preview.dataset = state.changesData ? undefined : dataset;

    await enterState(page, state);
    await (state.isPrimary ? captureScrolledPages : captureViewport)(page, `${name}.light`);
    await page.emulateMedia({ colorScheme: "dark" });
    await captureViewport(page, `${name}.dark`);
    if (state.isPrimary) {
      await applyLayout(page, LAYOUTS.narrow);
      await captureScrolledPages(page, `${name}.narrow`);
      await page.emulateMedia({ colorScheme: "light" });
      await applyLayout(page, LAYOUTS.largeText);
      await captureScrolledPages(page, `${name}.large-text`);
    }
    await page.mouse.up();
    const crashHeading = page.getByRole("heading", { name: "Something went wrong" });
    await expect(crashHeading).toHaveCount(state.parameters?.launchState === "crashing" ? 1 : 0);
  });
}
