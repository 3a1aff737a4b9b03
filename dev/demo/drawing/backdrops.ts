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
  type Context,
  type Sprite,
} from "@/dev/demo/drawing/canvas";
import type { Scene } from "@/dev/demo/drawing/draw-nail";
import { getFractalNoise, getNoise, getPulse, smoothstep } from "@/dev/demo/drawing/shader-math";
import type { Backdrop } from "@/dev/demo/look";
import type { Random } from "@/dev/demo/random";

/** The part of the scene that a square photo shows. */
export const FRAME = { x: -100, y: -100, width: 200, height: 200 };
const RESOLUTION = 2;

function getSilkHeight(x: number, y: number): number {
  const phase = (x * 0.6 + y * 0.8) / 11 + 2.4 * Math.sin((x - y * 0.6) / 62) + 1.3 * Math.sin((y + 0.2 * x) / 37 + 1);
  return Math.sin(phase + 0.5 * Math.sin(phase)) * (0.7 + 0.3 * Math.sin(x / 43 - y / 71 + 2));
}

function getSilkLight(x: number, y: number): number {
  const slope = (getSilkHeight(x + 0.5, y + 0.7) - getSilkHeight(x, y)) * 7;
  return 0.2 * slope + 0.4 * getPulse(0.55, 0.5, slope) - 0.05;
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
  const vein = Math.abs(Math.sin((x + y * 0.7) / 42 + 1.7 * getFractalNoise(x / 48, y / 48)));
  return 0.07 * getFractalNoise(x / 16, y / 16) - 0.13 * smoothstep(0.07, 0, vein) - 0.1 * smoothstep(0.5, 0, vein);
}

/** Colored paper under the shadow of a palm leaf. */
function getSunlight(x: number, y: number): number {
  const distance = Math.hypot(x + 135, y + 120);
  const angle = Math.atan2(y + 120, x + 135) + distance * 0.0011;
  const frondWidth = 1 - (distance / (290 + 45 * Math.sin(angle * 7))) ** 2;
  const shadow = smoothstep(0.25, -0.25, Math.sin(angle * 34) + 1 - 1.5 * frondWidth);
  return 0.14 - 0.27 * shadow + 0.02 * getNoise(x * 1.3, y * 1.3);
}

const LIGHT_FUNCTIONS = { silk: getSilkLight, knit: getKnitLight, stone: getStoneLight, sunlight: getSunlight };

/** Returns a texture for hard-light blending, in which middle gray leaves the color unchanged. */
const getLightMap = memoize((backdrop: Exclude<Backdrop, "bokeh">): Sprite => {
  const getLight = LIGHT_FUNCTIONS[backdrop];
  return shadeSprite(FRAME, RESOLUTION, (x, y, pixel) => writeLight(getLight(x, y), pixel));
});

/** Encodes `light` from -1 to 1 for hard-light blending. Shadows are slightly warm. */
export function writeLight(light: number, pixel: Uint8ClampedArray): void {
  pixel[0] = 128 + light * (light < 0 ? 108 : 128);
  pixel[1] = 128 + light * 128;
  pixel[2] = 128 + light * (light < 0 ? 134 : 124);
  pixel[3] = 255;
}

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
    drawAt(layer, { rotation: 90 * random.getInteger(0, 3) }, () => drawSprite(layer, getLightMap(backdrop)));
  });
  drawSprite(context, sprite);
}
