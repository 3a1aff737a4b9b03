import type { Page } from "@playwright/test";
import type { PreviewQuery } from "@/dev/preview-parameters";

/** The order and the dates of the demo journal's records depend on the current date. */
export const DEFAULT_CURRENT_DATE = "2025-03-10";

/** Opens `path` with the preview's query `parameters`. Without `dataset`, a test starts with the demo journal. */
export async function openPreview(page: Page, path = "/", parameters: PreviewQuery = {}): Promise<void> {
  const entries = Object.entries({ currentDate: DEFAULT_CURRENT_DATE, ...parameters });
  const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
  await page.goto(`${path}${path.includes("?") ? "&" : "?"}${query}`);
  await waitForPreview(page);
}

/** Restarts the app on `currentPath`, with its stored data and parameters. The router sets the URL after rendering. */
export async function reloadPreview(page: Page, currentPath: string): Promise<void> {
  await page.waitForURL(currentPath);
  await page.reload();
  await waitForPreview(page);
}

/** Waits until the app shows text. Throws the start-up error when the preview fails to start. */
async function waitForPreview(page: Page): Promise<void> {
  const body = page.locator("body[data-preview-state]");
  if ((await body.getAttribute("data-preview-state")) === "failed") {
    throw new Error(await body.innerText());
  }
  await page.locator("#root", { hasText: /\S/ }).waitFor();
}
