import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

test("the Journal finds the manicures of a salon by its new name", async ({ page }) => {
  await openPreview(page, "/", { dataset: "demo" });
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Salons/ }).click();
  await page
    .getByRole("button", { name: /, \d+ manicures$/ })
    .first()
    .click();
  await page.getByRole("textbox", { name: "Name" }).fill("Zéphyr");
  await page.getByRole("button", { name: "Rename" }).click();
  await expect(page.getByRole("button", { name: /^Zéphyr, \d+ manicures$/ })).toBeVisible();

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.waitForURL("/settings");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("searchbox", { name: "Search" }).fill("zephyr");
  const cards = page.getByRole("button", { name: /^[A-Z][a-z]+ \d+, \d{4}/ });
  await expect(cards.filter({ hasNotText: "Zéphyr" })).toHaveCount(0);
  await expect(cards.first()).toBeVisible();
});

test("offline, Settings shows the app version and no More apps section", async ({ page }) => {
  await openPreview(page, "/settings", { dataset: "empty", networkState: "offline" });
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "More apps" })).toHaveCount(0);
});
