import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

test("Wearing now shows the days worn and opens Salon View in one tap", async ({ page }) => {
  await openPreview(page);
  await expect(page.getByRole("button", { name: /^Wearing now, Day \d+, Next visit/ })).toBeVisible();

  await page.getByRole("button", { name: "Show at salon" }).click();

  await expect(page).toHaveURL(/\/salon-view\?recordId=/);
  await expect(page.getByRole("button", { name: "Close", exact: true })).toBeVisible();
});
