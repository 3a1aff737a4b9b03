import { expect, type Locator } from "@playwright/test";

/** Waits until the list has measured its items and positioned each absolutely. It ignores an earlier press. */
export async function waitForDragHandle(handle: Locator): Promise<void> {
  const countHandlesInItem = (element: Element) =>
    element.closest('[style*="position: absolute"]')?.querySelectorAll('[data-testid^="drag-handle-"]').length;
  await expect.poll(() => handle.evaluate(countHandlesInItem)).toBe(1);
}
