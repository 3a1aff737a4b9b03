import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";
import { scrollJournal } from "@/test/browser/support/scroll-journal";

test("scrolling a large journal mounts a bounded number of cards, which load only thumbnails", async ({ page }) => {
  test.slow();
  await openPreview(page, "/", { dataset: "large" });

  const { maxMountedCardCount, requestedFileNames } = await scrollJournal(page, 200);

  expect(maxMountedCardCount).toBeLessThan(40);
  expect(requestedFileNames.filter((fileName) => !fileName.startsWith("thumbnail-"))).toEqual([]);
});
