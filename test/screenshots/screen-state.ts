import type { Page } from "@playwright/test";
import type { Dataset, PreviewParameters } from "@/dev/preview-parameters";

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  name: string;
  /** Defaults to "demo". */
  dataset?: Dataset;
  parameters?: Partial<PreviewParameters>;
  /** Lead from the Journal to the state. */
  steps: Step[];
  /** A primary state represents its screen: the tour visits it, and it is captured in every layout. */
  isPrimary?: boolean;
  /** The next state needs the dataset to be seeded again. */
  changesData?: boolean;
}

/** Remounts the app in `page`, which must already hold the state's dataset, and runs the state's steps. */
export async function enterState(page: Page, { parameters = {}, steps }: ScreenState): Promise<void> {
  await page.evaluate(async (stateParameters) => {
    await window.previewAdapters.database.writeDraft((transaction) => transaction.execute("DELETE FROM drafts"));
    window.previewControls.remountApp(stateParameters);
    // The notification stand-in reads its permission when the app returns to the foreground.
    document.dispatchEvent(new Event("visibilitychange"));
  }, parameters);
  if (parameters.launchState === undefined) {
    await page.getByText("Journal", { exact: true }).first().waitFor();
  }
  for (const runStep of steps) {
    await runStep(page);
  }
}
