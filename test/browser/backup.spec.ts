import { expect, type Page } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

/** Returns the record, idea and photo rows, and the SHA-256 of each photo file. */
function readStoredJournal(page: Page) {
  return page.evaluate(async () => {
    const { database, photoStorage } = window.previewAdapters;
    const rows = await database.read(async (transaction) => [
      await transaction.execute("SELECT id, date, price, search_text FROM records ORDER BY id"),
      await transaction.execute("SELECT * FROM ideas ORDER BY id"),
      await transaction.execute("SELECT * FROM photos ORDER BY id"),
    ]);
    const hashes: Record<string, string> = {};
    for (const fileName of await photoStorage.listFileNames()) {
      const digest = await crypto.subtle.digest("SHA-256", (await photoStorage.readFile(fileName)).slice());
      hashes[fileName] = new Uint8Array(digest).join();
    }
    return { rows, hashes };
  });
}

test("a saved backup restores the demo journal into an empty app", async ({ page }, testInfo) => {
  const archivePath = testInfo.outputPath("backup.zip");
  await openPreview(page, "/settings/backup");
  const expectedJournal = await readStoredJournal(page);
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Save a backup" }).click();
  await (await download).saveAs(archivePath);
  await expect(page.getByRole("heading", { name: "Backup saved" })).toBeVisible();

  await openPreview(page, "/", { dataset: "empty" });
  await page.getByRole("button", { name: "Restore from a backup" }).click();
  await page.getByText("Your journal is empty.").waitFor();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Restore from a backup" }).click();
  await (await chooser).setFiles(archivePath);
  await page.getByRole("button", { name: "Open my journal" }).click();

  await expect(page.getByRole("searchbox", { name: "Search" })).toBeVisible();
  expect(await readStoredJournal(page)).toEqual(expectedJournal);
});
