import type { Page } from "@playwright/test";

/** A card's label starts with its long date. */
export const CARD_LABEL_PATTERN = /^[A-Z][a-z]+ \d+, \d{4}/;

export interface ScrollReport {
  maxMountedCardCount: number;
  /** The file names whose URI the app requested, each once. */
  requestedFileNames: string[];
  /** Milliseconds per step of one screen height. */
  stepDurations: number[];
}

/** Scrolls the Journal down, one screen height per frame, until `cardCount` cards have passed. */
export async function scrollJournal(page: Page, cardCount: number): Promise<ScrollReport> {
  await page.getByRole("button", { name: CARD_LABEL_PATTERN }).first().waitFor();
  return page.evaluate(
    async ({ cardCount, labelPattern }) => {
      const { photoStorage } = window.previewAdapters;
      const fileNames = new Set<string>();
      const getUri = photoStorage.getUri.bind(photoStorage);
      photoStorage.getUri = (fileName) => {
        fileNames.add(fileName);
        return getUri(fileName);
      };

      const listCards = (): Element[] =>
        [...document.querySelectorAll("[aria-label]")].filter((element) => labelPattern.test(element.ariaLabel ?? ""));
      const list = [...document.querySelectorAll("div")].find(
        (element) => getComputedStyle(element).overflowY === "auto" && element.contains(listCards()[0] ?? null),
      );
      if (list === undefined) {
        throw new Error("The page has no scroll view that contains a card");
      }

      let maxMountedCardCount = 0;
      const stepDurations: number[] = [];
      // Each card requests the one file of its cover.
      while (fileNames.size < cardCount) {
        const startTime = performance.now();
        list.scrollTop += list.clientHeight;
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        stepDurations.push(performance.now() - startTime);
        maxMountedCardCount = Math.max(maxMountedCardCount, listCards().length);
      }
      return { maxMountedCardCount, requestedFileNames: [...fileNames], stepDurations };
    },
    { cardCount, labelPattern: CARD_LABEL_PATTERN },
  );
}
