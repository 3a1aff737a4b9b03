import path from "node:path";
import type { Locator, Page } from "@playwright/test";
import type { PreviewParameters } from "@/dev/preview-parameters";
import type { Step } from "@/test/screenshots/screen-state";

const SAMPLE_IMAGE_PATH = path.join(__dirname, "../../assets/images/icon.png");
const KEYBOARD_HEIGHT = 336;
const GESTURE_DELAY_MS = 500;

type Name = string | RegExp;

function findControl(page: Page, name: Name): Locator {
  return page.getByLabel(name, { exact: true }).filter({ visible: true }).first();
}

function findText(page: Page, text: Name): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function openPath(routePath: string): Step {
  return (page) => page.evaluate((target) => window.previewControls.navigate(target), routePath);
}

/** Opens `pathPrefix` followed by the value in the first row that `sql` selects. */
export function openRow(pathPrefix: string, sql: string): Step {
  return async (page) => {
    const [row] = await page.evaluate(
      (query) => window.previewAdapters.database.read((transaction) => transaction.execute<object>(query)),
      sql,
    );
    await openPath(pathPrefix + encodeURIComponent(Object.values(row ?? {}).join()))(page);
  };
}

/** Opens `pathPrefix` followed by the id of the newest record that meets the SQL `condition`. */
export function openRecord(pathPrefix: string, condition = "TRUE"): Step {
  return openRow(pathPrefix, `SELECT id FROM records WHERE ${condition} ORDER BY date DESC`);
}

export function openIdea(pathPrefix: string): Step {
  return openRow(pathPrefix, "SELECT id FROM ideas ORDER BY sort_index");
}

/** Runs `sql` as a write. The state must set `changesData`. */
export function executeSql(sql: string): Step {
  return (page) =>
    page.evaluate((query) => window.previewAdapters.database.write((transaction) => transaction.execute(query)), sql);
}

export function pressControl(name: Name): Step {
  return (page) => findControl(page, name).click();
}

/** Presses the control at `position`, in points from its top left corner. */
export function pressControlAt(name: Name, position: { x: number; y: number }): Step {
  return (page) => findControl(page, name).click({ position });
}

export function fillField(name: Name, text: string): Step {
  return (page) => findControl(page, name).fill(text);
}

export function waitForText(text: Name): Step {
  return (page) => findText(page, text).waitFor();
}

export function scrollToText(text: Name): Step {
  return (page) => findText(page, text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

export function setParameters(changes: Partial<PreviewParameters>): Step {
  return (page) => page.evaluate((values) => window.previewControls.updateParameters(values), changes);
}

/** Presses the control that opens the file chooser, and chooses the app icon `fileCount` times. */
export function chooseImages(name: Name, fileCount = 1): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent("filechooser");
    await findControl(page, name).click();
    await (await fileChooser).setFiles(Array.from({ length: fileCount }, () => SAMPLE_IMAGE_PATH));
  };
}

/** A browser has no on-screen keyboard, so this shortens the viewport by the height of one and focuses the field. */
export function openKeyboard(name: Name): Step {
  return async (page) => {
    const { width, height } = page.viewportSize()!;
    await findControl(page, name).waitFor();
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    await findControl(page, name).click();
  };
}

/** Presses the element's center and moves by `offset`, without releasing. */
export function holdAndDrag(testId: Name, offset: { x: number; y: number }): Step {
  return async (page) => {
    const element = page.getByTestId(testId).first();
    await element.hover();
    const { x, y, width, height } = (await element.boundingBox())!;
    await page.mouse.down();
    // A movement before the gesture activates cancels it.
    await page.waitForTimeout(GESTURE_DELAY_MS);
    await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
  };
}
