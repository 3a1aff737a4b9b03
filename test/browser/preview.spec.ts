import { expect, type Page } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview, reloadPreview } from "@/test/browser/support/open-preview";

function countRecords(page: Page) {
  return page.evaluate(async () => {
    const rows = await window.previewAdapters.database.read((transaction) =>
      transaction.execute<{ recordCount: number }>("SELECT count(*) AS recordCount FROM records"),
    );
    return rows[0]?.recordCount;
  });
}

function writePhotoFile(page: Page) {
  return page.evaluate(() => window.previewAdapters.photoStorage.writeFile("a.jpg", new Uint8Array([1, 2, 3])));
}

test.describe("stored data", () => {
  test("the first start shows the demo journal", async ({ page }) => {
    await openPreview(page);
    expect(await countRecords(page)).toBeGreaterThan(30);
  });

  test("a reload keeps changes made after the dataset was loaded", async ({ page }) => {
    await openPreview(page, "/", { dataset: "demo" });
    await page.evaluate(() =>
      window.previewAdapters.database.write(async (transaction) => {
        await transaction.execute("DELETE FROM ideas");
        await transaction.execute("DELETE FROM records WHERE rowid > 3");
      }),
    );
    await reloadPreview(page, "/");
    expect(await countRecords(page)).toBe(3);
  });

  test("photo files survive reloads in quick succession", async ({ page }) => {
    await openPreview(page, "/", { dataset: "empty" });
    await writePhotoFile(page);
    await page.reload();
    await reloadPreview(page, "/");
    const bytes = await page.evaluate(async () => [...(await window.previewAdapters.photoStorage.readFile("a.jpg"))]);
    expect(bytes).toEqual([1, 2, 3]);
  });

  test("dataset replaces the records, the photos and the settings", async ({ page }) => {
    await openPreview(page, "/", { dataset: "demo" });
    await page.evaluate(() => localStorage.setItem("setting", "changed"));
    await openPreview(page, "/", { dataset: "empty" });
    expect(await countRecords(page)).toBe(0);
    expect(await page.evaluate(() => window.previewAdapters.photoStorage.listFileNames())).toEqual([]);
    expect(await page.evaluate(() => localStorage.getItem("setting"))).toBeNull();
  });

  test("the large dataset has 10,000 records", async ({ page }) => {
    test.slow();
    await openPreview(page, "/", { dataset: "large" });
    expect(await countRecords(page)).toBe(10_000);
  });
});

test.describe("query parameters", () => {
  test("apply on any route and outlast navigation and a reload", async ({ page }) => {
    await openPreview(page, "/trends", { dataset: "empty", currentDate: "2025-03-01" });
    await page.getByRole("tab", { name: "Wishlist" }).click();
    await reloadPreview(page, "/wishlist");
    const currentDate = await page.evaluate(() => window.previewAdapters.clock.getCurrentTime().toDateString());
    expect(currentDate).toBe("Sat Mar 01 2025");
  });

  test("an invalid value is refused with the parameter's name", async ({ page }) => {
    await page.goto("/?currentDate=2025-02-30");
    await expect(page.getByRole("alert")).toContainText(/YYYY-MM-DD[^]*currentDate/);
  });

  test("regionCode sets the currency and the decimal separator", async ({ page }) => {
    await openPreview(page, "/", { dataset: "empty", regionCode: "DE" });
    expect(await page.evaluate(() => window.previewAdapters.locale)).toEqual({
      languageTag: "de-DE",
      regionCode: "DE",
      currencyCode: "EUR",
      decimalSeparator: ",",
    });
  });

  test("fontScale enlarges text, up to its maxFontSizeMultiplier", async ({ page }) => {
    await openPreview(page, "/", { dataset: "empty", fontScale: 2 });
    await expect(page.getByText(/^Keep every set/)).toHaveCSS("font-size", "32px");
    await expect(page.getByRole("heading", { name: "Journal", exact: true })).toHaveCSS("font-size", "44.2px");
  });

  test("diskState=full rejects a write", async ({ page }) => {
    await openPreview(page, "/", { dataset: "empty", diskState: "full" });
    await expect(writePhotoFile(page)).rejects.toThrow("No space left on device");
  });

  test("cameraPermission=denied refuses the camera", async ({ page }) => {
    await openPreview(page, "/", { dataset: "empty", cameraPermission: "denied" });
    expect(await page.evaluate(() => window.previewAdapters.photoPicker.takePhoto())).toBe("denied");
  });

  test("a denied permission can be granted in the settings stand-in", async ({ page }) => {
    const getPermission = () => page.evaluate(() => window.previewAdapters.reminderScheduler.permission());
    await openPreview(page, "/", { dataset: "empty", notificationPermission: "denied" });
    expect(await getPermission()).toBe("denied");
    await page.evaluate(() => void window.previewAdapters.openSettings());
    await page.getByRole("alertdialog").getByRole("button", { name: "Allow", exact: true }).click();
    expect(await getPermission()).toBe("granted");
  });
});

test("a wide window shows the app at phone width", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page, "/", { dataset: "empty" });
  await expect
    .poll(() => page.getByRole("tabpanel").first().boundingBox())
    .toEqual({ x: 445, y: 28, width: 390, height: 844 });
});
