import type { Page } from "@playwright/test";
import { setParameters } from "@/test/screenshots/steps";

/** The window of an iPhone with Display Zoom. */
const NARROW_VIEWPORT = { width: 320, height: 693 };

export const LAYOUTS = {
  regular: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  narrow: { viewport: NARROW_VIEWPORT, fontScale: 1 },
  largeText: { viewport: NARROW_VIEWPORT, fontScale: 2 },
};

export async function applyLayout(page: Page, { viewport, fontScale }: typeof LAYOUTS.regular): Promise<void> {
  await page.setViewportSize(viewport);
  await setParameters({ fontScale })(page);
}
