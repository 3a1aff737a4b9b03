import type { Page } from "@playwright/test";

/** Describes each rendered control that lacks a role, an accessible name or a 44-point target. */
export function findControlViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const minimumTargetSize = 44;
    const roles = ["button", "checkbox", "link", "radio", "searchbox", "slider", "switch", "tab", "textbox"];
    const selector = ["button, input, textarea, [tabindex='0']", ...roles.map((role) => `[role=${role}]`)].join();
    // The router and Modal make these containers focusable.
    const containerSelector = "[role=tablist], [role=tabpanel], [role=none], [role=presentation]";

    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => element.checkVisibility() && !element.matches(containerSelector))
      .flatMap((element) => {
        const role = element.role ?? (element.matches("input, textarea") ? "textbox" : element.localName);
        const name = element.ariaLabel ?? element.textContent;
        const { offsetWidth: width, offsetHeight: height } = element;
        // Ten nails or twelve bars do not fit side by side at 44 points. Previous and Next buttons select them too.
        const hasAlternative = element.closest("[aria-label='Nail map'], [aria-label='Spending by month']") !== null;
        return [
          !roles.includes(role) && `"${name}" has the role "${role}"`,
          name.trim() === "" && `A ${role} has no name`,
          Math.min(width, height) < minimumTargetSize && !hasAlternative && `"${name}" is ${width}×${height}`,
        ].filter((violation) => violation !== false);
      });
  });
}

/** Describes each text or control that extends past the side of the screen or of a container that clips it. */
export function findOverflowViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isClipped(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX } = getComputedStyle(parent);
        const bounds = parent.getBoundingClientRect();
        if (overflowX === "auto") {
          return false;
        }
        if (overflowX !== "visible" && bounds.width > 0 && (left < bounds.left - 1 || right > bounds.right + 1)) {
          return true;
        }
      }
      return false;
    }

    return [...document.querySelectorAll("[dir=auto], [role=button], [role=radio], [role=checkbox]")]
      .filter((element) => element.checkVisibility() && isClipped(element))
      .map((element) => `"${element.ariaLabel ?? element.textContent}" overflows`);
  });
}

/** Describes each word that is wider than its line, and therefore continues on the next one. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const textNodes = [...document.querySelectorAll("[dir=auto]")]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\d’]{2,}/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top));
        return lineTops.size > 1 ? [`"${word}" breaks across lines`] : [];
      }),
    );
  });
}
