import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview, reloadPreview } from "@/test/browser/support/open-preview";

const SAMPLE_IMAGE_PATH = path.join(__dirname, "../../assets/images/icon.png");
const corpusDirectory = process.env.PHOTO_CORPUS_DIR;

interface CorpusEntry {
  file: string;
  expected_resized_width: number;
  expected_resized_height: number;
}

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function addLibraryPhotos(page: Page, filePaths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Library").click();
  await (await fileChooser).setFiles(filePaths);
}

async function saveRecord(page: Page): Promise<void> {
  await getButton(page, "Save").click();
  await page.waitForURL("/record/*");
  await getButton(page, "Edit").waitFor();
}

/** Returns the size in each photo's row, the size of its decoded file, and whether the file has an EXIF segment. */
function readStoredPhotos(page: Page) {
  return page.evaluate(async () => {
    const { database, photoStorage } = window.previewAdapters;
    const rows = await database.read((transaction) =>
      transaction.execute<{ file_name: string; width: number; height: number }>(
        "SELECT file_name, width, height FROM photos ORDER BY sort_index",
      ),
    );
    return Promise.all(
      rows.map(async ({ file_name: fileName, width, height }) => {
        const bytes = await photoStorage.readFile(fileName);
        const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
        const hasExif = new TextDecoder("latin1").decode(bytes).includes("Exif\0\0");
        return { width, height, fileWidth: bitmap.width, fileHeight: bitmap.height, hasExif };
      }),
    );
  });
}

test("a record saved through the file chooser is found after a reload", async ({ page }) => {
  await openPreview(page, "/", { dataset: "empty", currentDate: "2025-03-10" });
  await getButton(page, "Add a manicure").click();
  await addLibraryPhotos(page, [SAMPLE_IMAGE_PATH]);
  await getField(page, "Technique").fill("Tortoiseshell");
  await saveRecord(page);
  await getButton(page, "Back").click();

  await reloadPreview(page, "/");
  const searchField = page.getByRole("searchbox", { name: "Search" });
  // The only card is also shown without a search, so a term without matches hides it first.
  await searchField.fill("zebra");
  await page.getByText("No matches").waitFor();
  await searchField.fill("tortoise");
  await expect(getButton(page, /^March 10, 2025/).locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});

test("a failed save scrolls to the first error", async ({ page }) => {
  await openPreview(page, "/editor", { dataset: "empty" });
  await getField(page, "Price").fill("-5");
  await getField(page, "Notes").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Add a photo or a color")).toBeInViewport();

  await addLibraryPhotos(page, [SAMPLE_IMAGE_PATH]);
  await getButton(page, "Save").click();
  await expect(page.getByText("A price can’t be negative.")).toBeInViewport();
});

test("a new record reuses the last setup and a recent polish", async ({ page }) => {
  await openPreview(page, "/editor", { dataset: "empty" });
  await getButton(page, /^Salon/).click();
  await page.getByRole("searchbox", { name: "Find or add a salon" }).fill("Studio Iris");
  await getButton(page, "Add “Studio Iris”").click();
  await getButton(page, "Add a color").click();
  await getField(page, "Code").fill("N-214");
  await page.getByRole("radio", { name: "Navy" }).click();
  await getButton(page, "Add color").click();
  await saveRecord(page);

  await openPreview(page, "/editor");
  await getButton(page, /^Same as last time/).click();
  await getButton(page, "Add a color").click();
  await getButton(page, "Add N-214").click();
  await saveRecord(page);
  await expect(page.getByText("Studio Iris").filter({ visible: true })).toBeVisible();
  await expect(page.getByText("#1B2A55").filter({ visible: true })).toBeVisible();
});

if (corpusDirectory) {
  const entries: CorpusEntry[] = JSON.parse(readFileSync(path.join(corpusDirectory, "manifest.json"), "utf8")).files;
  const isHeic = ({ file }: CorpusEntry) => /\.heic$/i.test(file);
  const getFilePath = ({ file }: CorpusEntry) => path.join(corpusDirectory, file);
  const decodableEntries = entries.filter((entry) => !isHeic(entry));
  const batchSize = 12;

  for (let startIndex = 0; startIndex < decodableEntries.length; startIndex += batchSize) {
    const batch = decodableEntries.slice(startIndex, startIndex + batchSize);
    test(`corpus photos ${startIndex + 1} to ${startIndex + batch.length} are stored upright, resized and without EXIF data`, async ({
      page,
    }) => {
      await openPreview(page, "/editor", { dataset: "empty" });
      await addLibraryPhotos(page, batch.map(getFilePath));
      await saveRecord(page);
      expect(await readStoredPhotos(page)).toEqual(
        batch.map(({ expected_resized_width: width, expected_resized_height: height }) => ({
          width,
          height,
          fileWidth: width,
          fileHeight: height,
          hasExif: false,
        })),
      );
    });
  }

  for (const entry of entries.filter(isHeic)) {
    test(`${entry.file}, which Chromium cannot decode, gives the unreadable-photo message`, async ({ page }) => {
      await openPreview(page, "/editor", { dataset: "empty" });
      await addLibraryPhotos(page, [getFilePath(entry)]);
      await expect(page.getByText("That photo couldn’t be read. Try another one.")).toBeVisible();
    });
  }
}
