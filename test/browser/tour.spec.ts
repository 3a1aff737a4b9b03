import { expect, type Page } from "@playwright/test";
import { findBrokenWords, findControlViolations, findOverflowViolations } from "@/test/browser/support/audit-screen";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";
import { applyLayout, LAYOUTS } from "@/test/screenshots/layouts";
import { enterState } from "@/test/screenshots/screen-state";
import { SCREEN_STATES } from "@/test/screenshots/screen-states";

const TOUR_STATES = SCREEN_STATES.filter(({ isPrimary, dataset }) => isPrimary && dataset === undefined);

/** Polls, because a list measures its items over several frames. */
async function expectAccessibleLayout(page: Page, description: string): Promise<void> {
  const audits = [findControlViolations, findOverflowViolations, findBrokenWords];
  const findViolations = async () => (await Promise.all(audits.map((runAudit) => runAudit(page)))).flat();
  await expect.configure({ soft: true }).poll(findViolations, { message: description }).toEqual([]);
}

// The fixture fails the test on a console error or an external request.
test("every screen is accessible at 320 points, with regular and 200% text", async ({ page }) => {
  test.slow();
  await page.setViewportSize(LAYOUTS.narrow.viewport);
  await openPreview(page);

  for (const state of TOUR_STATES) {
    await test.step(state.name, async () => {
      await enterState(page, state);
      await expectAccessibleLayout(page, `${state.name} with regular text`);
      await applyLayout(page, LAYOUTS.largeText);
      await expectAccessibleLayout(page, `${state.name} with 200% text`);
    });
  }
});
