import { chromium } from "@playwright/test";
import which from "which";
import {
  drawBackground,
  drawGlossyNail,
  drawNailShadow,
  drawNailSilhouette,
  type NailPalette,
} from "@/dev/icons/icon-artwork";

const LIGHT_PALETTE: NailPalette = { light: "#EE5C8E", base: "#C2255C", dark: "#84103C" };
const DARK_PALETTE: NailPalette = { light: "#FFADC8", base: "#FF7AA5", dark: "#D23F74" };

/** Android masks adaptive icons and splash icons to a circle; the central 66/108 of the width is always visible. */
const SAFE_ZONE_SCALE = 0.8;

const ICONS = [
  { name: "icon", size: 1024, content: drawBackground() + drawNailShadow(1.16) + drawGlossyNail(LIGHT_PALETTE, 1.16) },
  {
    name: "adaptive-icon",
    size: 1024,
    content: drawNailShadow(SAFE_ZONE_SCALE) + drawGlossyNail(LIGHT_PALETTE, SAFE_ZONE_SCALE),
  },
  { name: "monochrome-icon", size: 1024, content: drawNailSilhouette(SAFE_ZONE_SCALE) },
  { name: "notification-icon", size: 96, content: drawNailSilhouette(1.45) },
  { name: "splash-icon", size: 1024, content: drawGlossyNail(LIGHT_PALETTE, 1.3) },
  { name: "splash-icon-dark", size: 1024, content: drawGlossyNail(DARK_PALETTE, 1.3) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: await which("chromium") });
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const { name, size, content } of ICONS) {
    await page.setContent(`<svg width="${size}" height="${size}" viewBox="-512 -512 1024 1024">${content}</svg>`);
    await page.locator("svg").screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
