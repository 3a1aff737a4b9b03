import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

test("photos from May 2023 are imported, and rated from the reminder two weeks later", async ({ page }) => {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).first().click();
  await openPreview(page, "/", { dataset: "empty", currentDate: "2025-03-10", notificationPermission: "undetermined" });

  await pressButton("Import from photos");
  await pressButton("Year");
  await page.getByRole("radio", { name: "2023" }).click();
  await page.getByRole("checkbox", { name: /May 27, 2023/ }).click();
  await page.getByRole("checkbox", { name: /May 6, 2023/ }).click();
  await pressButton("Import 2 photos");
  await pressButton("Remind me");
  await pressButton("Allow");
  await expect(page.getByText("Reminder set for Mar 24")).toBeVisible();

  await openPreview(page, "/", { currentDate: "2025-03-25", launchSource: "notification" });
  await expect(page.getByRole("heading", { name: "1 of 2" })).toBeVisible();
  await pressButton("Wear: 4 stars");
  await pressButton("Next");
  await page.getByRole("heading", { name: "2 of 2" }).waitFor();
  await pressButton("Later");

  await expect(page.getByLabel("May 27, 2023, 4 stars")).toBeVisible();
  await expect(page.getByRole("button", { name: "Rate May 6, 2023" })).toBeVisible();
});
