import { chromium } from "@playwright/test";
import {
  drawBackground,
  drawGlossyNail,
  drawCuticle,
  drawFingertip,
  drawNailSilhouette,
  type NailPalette,
} from "@/dev/icons/icon-artwork";
import playwrightConfig from "@/playwright.config";

const LIGHT_PALETTE: NailPalette = { light: "#EE5C8E", base: "#C2255C", dark: "#84103C" };
const DARK_PALETTE: NailPalette = { light: "#FFADC8", base: "#FF7AA5", dark: "#D23F74" };

/** Android masks adaptive icons and splash icons to a circle; the central 66/108 of the width is always visible. */
const SAFE_ZONE_SCALE = 0.76;

const ICONS = [
  { name: "icon", size: 1024, content: drawBackground() + drawFingertip(1.05) + drawGlossyNail(LIGHT_PALETTE, 1.05) },
  {
    name: "adaptive-icon",
    size: 1024,
    content: drawBackground() + drawFingertip(SAFE_ZONE_SCALE) + drawGlossyNail(LIGHT_PALETTE, SAFE_ZONE_SCALE),
  },
  { name: "monochrome-icon", size: 1024, content: drawNailSilhouette(SAFE_ZONE_SCALE) },
  { name: "notification-icon", size: 96, content: drawNailSilhouette(1.28) },
  { name: "splash-icon", size: 1024, content: drawCuticle("#F5B5CB", 1.2) + drawGlossyNail(LIGHT_PALETTE, 1.2) },
  { name: "splash-icon-dark", size: 1024, content: drawCuticle("#7A2F4A", 1.2) + drawGlossyNail(DARK_PALETTE, 1.2) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const { name, size, content } of ICONS) {
    await page.setContent(`<svg width="${size}" height="${size}" viewBox="-512 -512 1024 1024">${content}</svg>`);
    await page.locator("svg").screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
