import memoize from "lodash-es/memoize";
import { getKnitLight, writeLight } from "@/dev/demo/drawing/backdrops";
import {
  addColorStops,
  drawAt,
  drawSprite,
  mixColors,
  paintSprite,
  shadeSprite,
  type Context,
  type Sprite,
} from "@/dev/demo/drawing/canvas";
import { smoothstep } from "@/dev/demo/drawing/shader-math";

const CUFF_BOUNDS = { x: -100, y: -12, width: 200, height: 120 };

function fillRoundedRectangle(context: Context, width: number, y: number, height: number, radii: number[]): void {
  context.beginPath();
  context.roundRect(-width / 2, y, width, height, radii);
  context.fill();
}

const getBoxShadow = memoize((): Sprite =>
  paintSprite({ x: -64, y: -64, width: 128, height: 128 }, 1, (context) => {
    context.filter = "blur(4px)";
    context.fillStyle = "#2A101055";
    fillRoundedRectangle(context, 100, -50, 100, [6]);
  }),
);

function drawBoxShadow(context: Context, width: number, y: number, height: number): void {
  drawAt(context, { x: 4, y: y + height / 2 + 4 }, () => {
    context.scale(width / 100, height / 100);
    drawSprite(context, getBoxShadow());
  });
}

/** Draws an upright polish bottle whose neck is at the origin. */
export function drawBottle(context: Context, hex: string): void {
  const setHorizontalGradient = (width: number, colors: string[]): void => {
    context.fillStyle = addColorStops(context.createLinearGradient(-width / 2, 0, width / 2, 0), colors);
  };
  const dark = mixColors(hex, "#200A0A", 0.4);
  const light = mixColors(hex, "#FFFFFF", 0.25);

  drawBoxShadow(context, 70, 2, 92);
  drawBoxShadow(context, 36, -70, 70);
  setHorizontalGradient(72, ["#FFFFFFD0", "#FFFFFF40", "#FFFFFF60", "#FFFFFF30", "#FFFFFFA0"]);
  fillRoundedRectangle(context, 30, -4, 8, [1]);
  fillRoundedRectangle(context, 72, 2, 94, [20, 20, 10, 10]);
  setHorizontalGradient(64, [dark, light, hex, hex, hex, dark]);
  fillRoundedRectangle(context, 64, 6, 80, [17, 17, 14, 14]);
  drawAt(context, { x: -22 }, () => {
    context.fillStyle = addColorStops(context.createLinearGradient(0, 12, 0, 80), ["#FFFFFFD8", "#FFFFFF30"]);
    fillRoundedRectangle(context, 5, 14, 64, [5, 2, 2, 3]);
  });
  const goldBands = ["#8A6530", "#E9CE92", "#FFF6DA", "#D9B46C", "#A57C3A", "#6F4E22", "#C9A25C", "#8A6530"];
  setHorizontalGradient(38, goldBands);
  fillRoundedRectangle(context, 38, -72, 70, [4, 4, 1.5, 1.5]);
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
  drawBoxShadow(context, 150, -16, 130);
  const sprite = paintSprite(CUFF_BOUNDS, 3, (layer) => {
    drawSprite(layer, getCuffLightMap());
    layer.globalCompositeOperation = "source-in";
    layer.fillStyle = hex;
    layer.fillRect(CUFF_BOUNDS.x, CUFF_BOUNDS.y, CUFF_BOUNDS.width, CUFF_BOUNDS.height);
    layer.globalCompositeOperation = "hard-light";
    drawSprite(layer, getCuffLightMap());
  });
  drawSprite(context, sprite);
}
