import memoize from "lodash-es/memoize";
import {
  drawAt,
  drawSprite,
  fillCircle,
  fillGlow,
  mixColors,
  paintSprite,
  setOpacity,
  shadeSprite,
  writeLight,
  type Context,
  type Sprite,
} from "@/dev/demo/drawing/canvas";
import type { Scene } from "@/dev/demo/drawing/draw-nail";
import { getFractalNoise, getNoise, smoothstep } from "@/dev/demo/drawing/shader-math";
import type { Backdrop } from "@/dev/demo/look";
import type { Random } from "@/dev/demo/random";

/** The part of the scene that a square photo shows. */
export const FRAME = { x: -100, y: -100, width: 200, height: 200 };
/** Exactly half the resolution of a demo photo. */
const RESOLUTION = 2.25;

function getSilkLight(x: number, y: number): number {
  const phase = (x * 0.6 + y * 0.8) / 8 + 3 * Math.sin((x - y * 0.6) / 62) + 1.5 * Math.sin((y + 0.2 * x) / 33 + 1);
  const depth = 0.72 + 0.38 * getNoise(phase * 0.3, (x * 0.8 - y * 0.6) / 70);
  const slope = depth * Math.sin(phase + 0.7 * Math.sin(phase));
  return 0.21 * slope + 0.24 * smoothstep(0.4, 1.05, slope) - 0.04;
}

/** Stockinette: columns of V-shaped stitches. */
export function getKnitLight(x: number, y: number): number {
  const column = (x + 500 + 1.2 * getNoise(x / 30, y / 22)) / 13;
  const across = Math.abs((column % 1) * 2 - 1);
  const along = (y / 8.5 + 100 + across * 1.15) % 1;
  const yarn = Math.sqrt(Math.sin(Math.PI * along) * Math.sin(Math.PI * (0.04 + 0.94 * across)));
  const fibers = getNoise(across * 9 + Math.floor(column) * 7, along * 7 + y * 0.3);
  return 0.46 * yarn - 0.36 + 0.06 * fibers + 0.1 * (0.5 - along) * yarn + 0.08 * getNoise(x / 45, y / 60);
}

function getStoneLight(x: number, y: number): number {
  const along = (x - y * 0.9) / 90;
  const across = (x * 0.9 + y) / 34;
  const vein = Math.abs(getFractalNoise(along + 3, across + 7));
  const veinStrength = smoothstep(-0.5, 0.7, getNoise(along * 1.5, across));
  return (
    0.04 * getNoise(x / 30, y / 30) -
    veinStrength * (0.11 * smoothstep(0.05, 0, vein) + 0.1 * smoothstep(0.35, 0, vein))
  );
}

function paintBranch(context: Context): void {
  const leaf = new Path2D("M0 0C12 -11 34 -9 50 0C34 8 12 10 0 0Z");
  for (let index = 0; index < 9; index++) {
    context.fillRect(0, -0.8, 18, 1.6);
    context.translate(17, 0);
    context.rotate(0.07);
    const rotation = index === 8 ? 0 : (index % 2 === 0 ? 1 : -1) * (44 + 12 * Math.sin(index * 2.3));
    drawAt(context, { rotation, scale: 1.05 - index * 0.035 }, () => context.fill(leaf));
  }
}

/** Sunlit paper under the shadows of branches. */
function createSunlightMap(): Sprite {
  const shadows = paintSprite(FRAME, 1, (context) => {
    context.fillStyle = "#6A6668";
    drawAt(context, { x: -125, y: -70, rotation: -12 }, () => paintBranch(context));
    drawAt(context, { x: -115, y: -50, rotation: 52 }, () => paintBranch(context));
    drawAt(context, { x: 120, y: 125, rotation: -125 }, () => paintBranch(context));
  });
  return paintSprite(FRAME, RESOLUTION, (context) => {
    context.fillStyle = "#949290";
    context.fillRect(FRAME.x, FRAME.y, FRAME.width, FRAME.height);
    context.filter = "blur(4px)";
    drawSprite(context, shadows);
  });
}

const LIGHT_FUNCTIONS = { silk: getSilkLight, knit: getKnitLight, stone: getStoneLight };

const getLightMap = memoize((backdrop: Exclude<Backdrop, "bokeh">): Sprite => {
  if (backdrop === "sunlight") {
    return createSunlightMap();
  }
  const getLight = LIGHT_FUNCTIONS[backdrop];
  return shadeSprite(FRAME, RESOLUTION, (x, y, pixel) => writeLight(getLight(x, y) - (x + y) / 2800, pixel));
});

function paintBokeh(context: Context, hex: string, random: Random): void {
  const lightHex = mixColors(hex, "#FFE2AE", 0.8);
  for (let index = 0; index < 6; index++) {
    fillGlow(context, random.getNumber(-100, 100), random.getNumber(-100, 100), 70, lightHex, 0.16);
  }
  for (let index = 0; index < 46; index++) {
    const [x, y, radius] = [random.getNumber(-100, 100), random.getNumber(-100, 100), random.getNumber(6, 15)];
    const gradient = context.createRadialGradient(x, y, radius * 0.8, x, y, radius);
    gradient.addColorStop(0, setOpacity(lightHex, random.getNumber(0.25, 0.8) ** 2));
    gradient.addColorStop(1, setOpacity(lightHex, 0));
    context.fillStyle = gradient;
    fillCircle(context, x, y, radius);
  }
}

/** Draws at a low resolution, which is fast and looks like a shallow depth of field. */
export function drawBackdrop({ context, look: { backdrop, backdropHex }, random }: Scene): void {
  const sprite = paintSprite(FRAME, RESOLUTION, (layer) => {
    layer.fillStyle = backdropHex;
    layer.fillRect(FRAME.x, FRAME.y, FRAME.width, FRAME.height);
    if (backdrop === "bokeh") {
      paintBokeh(layer, backdropHex, random);
      return;
    }
    layer.globalCompositeOperation = "hard-light";
    layer.imageSmoothingEnabled = false;
    drawAt(layer, { rotation: 90 * random.getInteger(0, 3) }, () => drawSprite(layer, getLightMap(backdrop)));
  });
  drawAt(context, {}, () => {
    // Smoothing triples the cost, and only knit has edges sharp enough to need it.
    context.imageSmoothingEnabled = backdrop === "knit";
    drawSprite(context, sprite);
  });
}
