import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

test("the Colors tile leads to a polish and the wear of its pairings", async ({ page }) => {
  await openPreview(page, "/trends");
  await page.getByRole("button", { name: /^\d+ Colors$/ }).click();
  await page.getByRole("searchbox", { name: "Search polishes" }).fill("milk bath");
  await expect(page.getByRole("heading", { name: "1 polish" })).toBeVisible();

  await page.getByRole("button", { name: /^M01 Milk Bath/ }).click();

  await expect(page.getByRole("heading", { name: "M01 Milk Bath" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Peel-Off Base, Solmara, Together .*, wear \d/ })).toBeVisible();
});

test("the Journal's Color chip finds the polish closest to a shade", async ({ page }) => {
  await openPreview(page);
  await page.getByRole("button", { name: "Find by color" }).click();
  await page.getByRole("radio", { name: "Classic red" }).click();

  await page.getByRole("button", { name: "Show matches" }).click();

  await expect(page.getByRole("button", { name: /· worn/ }).first()).toHaveAccessibleName(/^108 Opening Night/);
  await expect(page.getByRole("heading", { name: "Closest manicures" })).toBeVisible();
});

// FlashList recycles rows without reordering them in the tree, so only a layout shows their order.
test("Most worn moves the most used polish to the top", async ({ page }) => {
  await openPreview(page, "/polishes");
  const mostWornRow = page.getByRole("button", { name: /^M01 Milk Bath/ });
  const nextRow = page.getByRole("button", { name: /^012 First Position/ });

  await page.getByRole("radio", { name: "Most worn" }).click();

  await expect(mostWornRow).toBeInViewport();
  // The list positions its recycled rows over several frames.
  await expect
    .poll(async () => (await mostWornRow.boundingBox())!.y - (await nextRow.boundingBox())!.y)
    .toBeLessThan(0);
});
