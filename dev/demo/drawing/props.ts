import memoize from "lodash-es/memoize";
import { getKnitLight } from "@/dev/demo/drawing/backdrops";
import {
  addColorStops,
  drawAt,
  drawSprite,
  paintSprite,
  shadeSprite,
  writeLight,
  type Context,
  type Sprite,
} from "@/dev/demo/drawing/canvas";
import { getPulse, smoothstep } from "@/dev/demo/drawing/shader-math";

export const GOLD_BANDS = ["#8A6530", "#E9CE92", "#FFF6DA", "#D9B46C", "#A57C3A", "#6F4E22", "#C9A25C", "#8A6530"];

const CUFF_BOUNDS = { x: -100, y: -12, width: 200, height: 90 };
const BOTTLE_BOUNDS = { x: -34, y: 0, width: 68, height: 76 };

function fillRoundedRectangle(context: Context, width: number, y: number, height: number, radii: number[]): void {
  context.beginPath();
  context.roundRect(-width / 2, y, width, height, radii);
  context.fill();
}

const getBoxShadow = memoize((): Sprite =>
  paintSprite({ x: -64, y: -64, width: 128, height: 128 }, 1, (context) => {
    context.filter = "blur(4px)";
    context.fillStyle = "#2A101055";
    fillRoundedRectangle(context, 100, -50, 100, [14]);
  }),
);

function drawBoxShadow(context: Context, width: number, y: number, height: number): void {
  drawAt(context, { x: 4, y: y + height / 2 + 4 }, () => {
    context.scale(width / 100, height / 100);
    drawSprite(context, getBoxShadow());
  });
}

const getBottleLightMap = memoize((): Sprite =>
  shadeSprite(BOTTLE_BOUNDS, 5, (x, y, pixel) => {
    // `radius` is 1 on the superellipse that outlines the glass. The thick base holds no polish.
    const across = x / 33;
    const down = (y - 38) / 37;
    const radius = (Math.abs(across) ** 3.6 + Math.abs(down) ** 3.6) ** (1 / 3.6);
    const glass = smoothstep(0.87, 0.9, radius + 0.09 * smoothstep(0.3, 0.9, down));
    const polishLight = 0.06 - 0.1 * (across + down) - 0.34 * smoothstep(0.45, 0.95, radius);
    const glassLight = 0.34 + 0.2 * Math.sin(radius * 60 + across * 4 + down * 3);
    const keyLight = smoothstep(0.075, 0.05, Math.abs(radius - 0.68)) * smoothstep(-0.45, -0.85, across + 0.45 * down);
    const rimLight = 0.4 * getPulse(0.74, 0.06, radius) * smoothstep(0.5, 1, across + 0.4 * down);
    writeLight(polishLight * (1 - glass) + glassLight * glass + 0.85 * keyLight + rimLight, pixel);
    pixel[3] = 255 * smoothstep(1, 0.99, radius) * (1 - 0.2 * glass);
  }),
);

/** Draws `lightMap` in the color `hex`. */
function drawTinted(context: Context, lightMap: Sprite, hex: string): void {
  const sprite = paintSprite(lightMap, lightMap.context.canvas.width / lightMap.width, (layer) => {
    drawSprite(layer, lightMap);
    layer.globalCompositeOperation = "source-in";
    layer.fillStyle = hex;
    layer.fillRect(lightMap.x, lightMap.y, lightMap.width, lightMap.height);
    layer.globalCompositeOperation = "hard-light";
    drawSprite(layer, lightMap);
  });
  drawSprite(context, sprite);
}

/** Draws an upright polish bottle whose neck is at the origin. */
export function drawBottle(context: Context, hex: string): void {
  drawBoxShadow(context, 58, 6, 68);
  drawBoxShadow(context, 28, -62, 64);
  context.fillStyle = addColorStops(context.createLinearGradient(-15, 0, 15, 0), GOLD_BANDS);
  fillRoundedRectangle(context, 24, -4, 8, [1]);
  fillRoundedRectangle(context, 30, -64, 62, [5, 5, 1.5, 1.5]);
  drawTinted(context, getBottleLightMap(), hex);
}

/** Draws a blank presentation card centered on the origin. */
export function drawCard(context: Context): void {
  drawBoxShadow(context, 164, -76, 152);
  context.fillStyle = addColorStops(context.createLinearGradient(-80, -80, 80, 80), ["#FFFCF8", "#F1E8E0"]);
  fillRoundedRectangle(context, 164, -76, 152, [4]);
  context.strokeStyle = "#CFAE70";
  context.lineWidth = 0.4;
  context.strokeRect(-77, -71, 154, 142);
}

const getCuffLightMap = memoize((): Sprite =>
  shadeSprite(CUFF_BOUNDS, 3, (x, y, pixel) => {
    const edgeY = -8 + 0.0022 * x * x - 1.6 * Math.abs(Math.sin((Math.PI * (x + 500)) / 10));
    const halfWidth = 76 + 0.16 * y;
    const inset = Math.min(y - edgeY, halfWidth - Math.abs(x));
    const curvature = -0.26 * smoothstep(9, -2, inset) - 0.16 * smoothstep(0, 90, x) + 0.12;
    writeLight(getKnitLight(x * 1.3, y * 1.3) + curvature, pixel);
    pixel[3] = 255 * smoothstep(-0.5, 0.5, inset);
  }),
);

/** Draws a knit sleeve that opens at the origin and extends toward positive y. */
export function drawCuff(context: Context, hex: string): void {
  drawBoxShadow(context, 140, -14, 90);
  drawTinted(context, getCuffLightMap(), hex);
}
