import memoize from "lodash-es/memoize";
import { paintSprite, readPixels, shadeSprite, writeLight, type Sprite } from "@/dev/demo/drawing/canvas";
import { getNoise, getPulse, smoothstep } from "@/dev/demo/drawing/shader-math";
import type { NailLength, NailShape } from "@/domain/nail";
import { getNailPath, NAIL_HEIGHTS } from "@/domain/nail-geometry";

export const NAIL_RESOLUTION = 6;

interface NailSprites {
  outline: Path2D;
  height: number;
  shadow: Sprite;
  /** Darkens the edges that curve away from the light. */
  shading: Sprite;
  reflections: Sprite;
  /** Returns the light map of a mirror finish. */
  getMetal: () => Sprite;
}

/** The diagram's almond is exaggerated so that it reads at small sizes. A real one has a rounder tip. */
function getOutline(shape: NailShape, length: NailLength): Path2D {
  const tipY = -NAIL_HEIGHTS[length];
  const almondPath =
    `M-10 -9C-10 -3 -5.5 0 0 0S10 -3 10 -9C10.6 ${tipY * 0.6} 5.6 ${tipY} 0 ${tipY}` + `S-10.6 ${tipY * 0.6} -10 -9Z`;
  return new Path2D(shape === "almond" ? almondPath : getNailPath(shape, length));
}

/** Returns a function that gives the half width of `outline` at a y coordinate. */
function measureHalfWidths(outline: Path2D, height: number): (y: number) => number {
  const bounds = { x: 0, y: -height, width: 11, height };
  const pixels = readPixels(paintSprite(bounds, NAIL_RESOLUTION, (context) => context.fill(outline)));
  const columnCount = bounds.width * NAIL_RESOLUTION;
  const halfWidths = Array.from({ length: height * NAIL_RESOLUTION }, (_, row) => {
    let coverage = 0;
    for (let column = 0; column < columnCount; column++) {
      coverage += (pixels[(row * columnCount + column) * 4 + 3] ?? 0) / 255;
    }
    return coverage / NAIL_RESOLUTION;
  });
  return (y) => halfWidths[Math.floor((y + height) * NAIL_RESOLUTION)] ?? 0;
}

function createNailSprites(shape: NailShape, length: NailLength): NailSprites {
  const outline = getOutline(shape, length);
  const height = NAIL_HEIGHTS[length];
  const bounds = { x: -11, y: -height, width: 22, height };
  const getHalfWidth = measureHalfWidths(outline, height);

  // In each shader, `across` runs from -1 to 1 between the sides, and `along` from 0 (cuticle) to 1 (tip).
  const shading = shadeSprite(bounds, NAIL_RESOLUTION, (x, y, pixel) => {
    const across = x / (getHalfWidth(y) + 0.01);
    const along = -y / height;
    const sideShade = 0.4 * smoothstep(0.1, 1.15, across) + 0.24 * smoothstep(-0.55, -1.1, across);
    const endShade = 0.26 * smoothstep(0.16, -0.02, along) + 0.14 * smoothstep(0.75, 1.05, along);
    pixel[0] = 120;
    pixel[1] = 78;
    pixel[2] = 80;
    pixel[3] = 330 * (1 - (1 - sideShade) * (1 - endShade));
  });

  const reflections = shadeSprite(bounds, NAIL_RESOLUTION, (x, y, pixel) => {
    const along = -y / height;
    const across = x / (0.85 * getHalfWidth(y) + 1.5) + 0.012 * getNoise(x * 0.3, y * 0.3);
    const windowDistance = Math.hypot(((across + 0.4) / 0.16) ** 2, ((along - 0.44) / 0.29) ** 2);
    const mullion = 1 - 0.8 * getPulse(0.31 - 0.05 * across, 0.022, along);
    const keyLight = smoothstep(1.15, 0.7, windowDistance) * mullion * (0.95 - 0.6 * smoothstep(0.3, 0.8, along));
    const sheen = 0.17 * getPulse(-0.48, 0.56, across) * getPulse(0.45, 0.6, along);
    const rimLight = 0.3 * smoothstep(0.11, 0.04, Math.abs(across - 0.7)) * getPulse(0.42, 0.36, along);
    pixel[0] = pixel[1] = pixel[2] = 255;
    pixel[3] = 255 * (1 - (1 - keyLight) * (1 - sheen) * (1 - rimLight));
  });

  const getMetal = memoize(() =>
    shadeSprite(bounds, NAIL_RESOLUTION, (x, y, pixel) => {
      const along = -y / height;
      const across = x / (0.7 * getHalfWidth(y) + 3) + 0.16 * Math.sin(along * 5.5);
      const highlights = 0.55 * getPulse(-0.3, 0.6, across) + 0.8 * getPulse(0.72, 0.26, across);
      const horizon = smoothstep(0.12, 0.26, across) * smoothstep(0.7, 0.3, across);
      writeLight(0.08 + highlights - 0.42 * horizon - 0.3 * getPulse(-0.85, 0.25, across), pixel);
    }),
  );

  const shadow = paintSprite({ x: -16, y: -height - 6, width: 32, height: height + 12 }, 2, (context) => {
    context.filter = "blur(3.5px)";
    context.fillStyle = "#2A1010";
    context.fill(outline);
  });

  return { outline, height, shadow, shading, reflections, getMetal };
}

export const getNailSprites = memoize(createNailSprites, (shape, length) => `${shape} ${length}`);
