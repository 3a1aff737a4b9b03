import { expect, type Page } from "@playwright/test";
import type { Point } from "@/domain/viewport";
import { test } from "@/test/browser/support/fixtures";
import { openPreview } from "@/test/browser/support/open-preview";

/** The photo is a 3×3 grid of these colors, row by row. */
const CELL_COLORS = ["#D01020", "#F08020", "#F0E040", "#20A040", "#808080", "#20B0C0", "#1030C0", "#8020A0", "#F0D8C8"];
const MAX_CHANNEL_ERROR = 4;

async function drawGridPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate((colors) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 900, height: 1200 });
    const context = canvas.getContext("2d")!;
    colors.forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect((index % 3) * 300, Math.floor(index / 3) * 400, 300, 400);
    });
    return canvas.toDataURL("image/png");
  }, CELL_COLORS);
  return Buffer.from(dataUrl.split(",")[1]!, "base64");
}

/** Opens the sampler on the grid photo, and returns a function that maps an offset from its center to the page. */
async function openSamplerOnGrid(page: Page): Promise<(x: number, y: number) => Point> {
  await openPreview(page, "/editor", { dataset: "empty" });
  const buffer = await drawGridPhoto(page);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Library" }).click();
  await (await fileChooser).setFiles({ name: "grid.png", mimeType: "image/png", buffer });
  await page.getByRole("button", { name: /Finished/ }).waitFor();
  await page.getByRole("button", { name: "Pick a shade from a photo" }).click();
  await page.getByText("Tap a nail").waitFor();
  const box = (await page.getByRole("img", { name: "Photo to pick a shade from" }).boundingBox())!;
  return (x, y) => ({ x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y });
}

/** Moves each finger in a straight line from the first point of its path to the second, then lifts all of them. */
async function moveFingers(page: Page, ...paths: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function expectSampledCell(page: Page, cellIndex: number): Promise<void> {
  const expectedChannels = [...Buffer.from(CELL_COLORS[cellIndex]!.slice(1), "hex")];
  await expect(async () => {
    const channels = Buffer.from((await page.getByText(/^#[0-9A-F]{6}$/).innerText()).slice(1), "hex");
    const errors = expectedChannels.map((value, index) => Math.abs(value - channels[index]!));
    expect(Math.max(...errors)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
  }).toPass({ timeout: 15_000 });
}

test("a tap after a pinch and a pan gives the color under the finger", async ({ page }) => {
  const getPoint = await openSamplerOnGrid(page);
  await moveFingers(page, [getPoint(-30, 0), getPoint(-150, 0)], [getPoint(30, 0), getPoint(150, 0)]);
  await page.getByRole("button", { name: "Zoom out" }).waitFor();
  await moveFingers(page, [getPoint(170, 200), getPoint(-170, -200)]);
  const { x, y } = getPoint(0, 20);
  await page.touchscreen.tap(x, y);
  await expectSampledCell(page, 8);
});

test("a double tap zooms and takes no sample", async ({ page }) => {
  const getPoint = await openSamplerOnGrid(page);
  const { x, y } = getPoint(0, 0);
  await page.mouse.dblclick(x, y);
  // Zooming out lasts until after a single tap would have been reported.
  await page.getByRole("button", { name: "Zoom out" }).click();
  await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Add color" })).toBeDisabled();
});

test("a drag into a corner samples it and keeps the loupe on screen", async ({ page }) => {
  const getPoint = await openSamplerOnGrid(page);
  await moveFingers(page, [getPoint(0, 0), { x: 389, y: 20 }]);
  await expectSampledCell(page, 2);
  await expect(page.getByTestId("loupe")).toBeInViewport({ ratio: 1 });
});
