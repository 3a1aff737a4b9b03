import { expect } from "@playwright/test";
import { waitForDragHandle } from "@/test/browser/support/drag-handle";
import { test } from "@/test/browser/support/fixtures";
import { openPreview, reloadPreview } from "@/test/browser/support/open-preview";

const TITLE_PATTERN = /^(Lilac aura|Sea glass marble|Gold tips)$/;

/** Returns the titles by their position on the screen, which the grid sets independently of the document order. */
function getVisualOrder(page) {
  return page
    .getByText(TITLE_PATTERN)
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

async function dragIdea(page, title, targetTitle) {
  const handle = page.getByTestId(`drag-handle-${title}`);
  await waitForDragHandle(handle);
  await handle.hover();
  const start = await handle.boundingBox();
  const target = await page.getByTestId(`drag-handle-${targetTitle}`).boundingBox();
  await page.mouse.down();
  // The item scales up once the drag is active. An earlier movement would cancel the gesture.
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(start.width);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await expect
    .poll(async () => (await page.getByTestId(`drag-handle-${targetTitle}`).boundingBox()).y)
    .not.toBe(target.y);
  await page.mouse.up();
}

test("a dragged idea keeps its new position after a reload", async ({ page }) => {
  const expectedTitles = ["Sea glass marble", "Lilac aura", "Gold tips"];
  await openPreview(page, "/wishlist");

  await dragIdea(page, "Lilac aura", "Sea glass marble");
  await expect(page.getByText(TITLE_PATTERN)).toHaveText(expectedTitles);
  // A read resolves after the writes that were queued before it.
  await page.evaluate(() => window.previewAdapters.database.read(() => Promise.resolve()));
  await reloadPreview(page, "/wishlist");

  await expect.poll(() => getVisualOrder(page)).toEqual(expectedTitles);
});

test("a dragged idea returns to its position when the write fails", async ({ page }) => {
  await openPreview(page, "/wishlist");
  await page.evaluate(() => {
    window.previewAdapters.database.write = () => Promise.reject(new Error("disk I/O error"));
  });

  await dragIdea(page, "Lilac aura", "Sea glass marble");

  await expect(page.getByText(/back where it was/)).toBeVisible();
  await expect.poll(() => getVisualOrder(page)).toEqual(["Lilac aura", "Sea glass marble", "Gold tips"]);
});

test("Find by color saves the idea and searches for a shade from its photo", async ({ page }) => {
  await openPreview(page, "/wishlist");
  await page.getByRole("button", { name: /^Lilac aura/ }).click();
  await page.getByLabel("Title").fill("Violet aura");

  await page.getByRole("button", { name: "Find by color" }).click();
  await page.getByText("Tap a nail").waitFor();
  await page.getByTestId("photo-viewport").click();
  await page.getByRole("button", { name: "Find this shade" }).click();

  await expect(page.getByRole("button", { name: "Change shade" })).toBeVisible();
  await page.waitForURL("/find-by-color?*");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /^Violet aura/ })).toBeVisible();
});
