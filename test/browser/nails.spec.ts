import { expect, type Page } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

async function addColorToSelectedNail(page: Page, code: string, hex: string): Promise<void> {
  await page.getByRole("button", { name: "New color" }).click();
  await page.getByRole("textbox", { name: "Code", exact: true }).fill(code);
  await page.getByRole("textbox", { name: "Hex value" }).fill(hex);
  await page.getByRole("button", { name: "Add color" }).click();
}

test("nails set in the editor appear in Salon View", async ({ page }) => {
  await openPreview(page, "/editor", { dataset: "empty" });
  await page.getByRole("button", { name: /^Nails/ }).click();
  await addColorToSelectedNail(page, "N-214", "#14405C");
  await page.getByRole("button", { name: "Apply to all" }).click();
  await page.getByRole("radio", { name: /^Right ring finger/ }).click();
  await addColorToSelectedNail(page, "Amber 07", "#D99A2B");
  await page.getByRole("textbox", { name: "Nail note" }).fill("Gems at base");
  await page.getByRole("button", { name: "Mirror hands" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Salon View" }).click();

  await expect(page.getByRole("group", { name: "N-214, All except ring fingers" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Amber 07, Ring fingers" })).toBeVisible();
  await expect(page.getByRole("img", { name: /ring finger, Amber 07, Gems at base$/ })).toHaveCount(2);
});
