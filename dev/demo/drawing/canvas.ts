import { converter, formatHex, interpolate } from "culori";

export type Context = OffscreenCanvasRenderingContext2D;

/** Red, green and blue from 0 to 255. */
type Rgb = [red: number, green: number, blue: number];

/** A rectangle in drawing units. A nail is 20 units wide. */
interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Sprite extends Bounds {
  context: Context;
}

/** Writes the color at (`x`, `y`) to `pixel` as red, green, blue and alpha from 0 to 255. */
type Shader = (x: number, y: number, pixel: Uint8ClampedArray) => void;

export function createContext(width: number, height: number): Context {
  // `willReadFrequently` selects the CPU rasterizer, which is several times faster than an emulated GPU.
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (context === null) {
    throw new Error("OffscreenCanvas has no 2d context");
  }
  return context;
}

/** Returns a sprite that `draw` fills in drawing units, at `resolution` pixels per unit. */
export function paintSprite(bounds: Bounds, resolution: number, draw: (context: Context) => void): Sprite {
  const context = createContext(bounds.width * resolution, bounds.height * resolution);
  context.scale(resolution, resolution);
  context.translate(-bounds.x, -bounds.y);
  draw(context);
  return { ...bounds, context };
}

/** Returns a sprite computed pixel by pixel, at `resolution` pixels per unit. */
export function shadeSprite(bounds: Bounds, resolution: number, shader: Shader): Sprite {
  return paintSprite(bounds, resolution, (context) => {
    const image = context.createImageData(context.canvas.width, context.canvas.height);
    const { width, height } = image;
    const pixels = new Uint32Array(image.data.buffer);
    const packedPixel = new Uint32Array(1);
    const pixel = new Uint8ClampedArray(packedPixel.buffer);
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        shader(bounds.x + (column + 0.5) / resolution, bounds.y + (row + 0.5) / resolution, pixel);
        pixels[row * width + column] = packedPixel[0] ?? 0;
      }
    }
    context.putImageData(image, 0, 0);
  });
}

/** Returns the RGBA values of `sprite`, row by row. */
export function readPixels({ context }: Sprite): Uint8ClampedArray {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height).data;
}

export function drawSprite(context: Context, sprite: Sprite): void {
  context.drawImage(sprite.context.canvas, sprite.x, sprite.y, sprite.width, sprite.height);
}

/** Encodes `light` from -1 to 1 for hard-light blending, in which 0 leaves the color unchanged. Shadows are warm. */
export function writeLight(light: number, pixel: Uint8ClampedArray): void {
  pixel[0] = 128 + light * (light < 0 ? 108 : 128);
  pixel[1] = 128 + light * 128;
  pixel[2] = 128 + light * (light < 0 ? 134 : 124);
  pixel[3] = 255;
}

export interface Placement {
  x?: number;
  y?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  scale?: number;
}

/** Calls `draw` in the coordinate system of `placement`, then restores the state of `context`. */
export function drawAt(context: Context, { x = 0, y = 0, rotation = 0, scale = 1 }: Placement, draw: () => void): void {
  context.save();
  context.translate(x, y);
  context.rotate((rotation * Math.PI) / 180);
  context.scale(scale, scale);
  draw();
  context.restore();
}

/** Adds `colors` to `gradient` at equal intervals. */
export function addColorStops(gradient: CanvasGradient, colors: string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function fillCircle(context: Context, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Fills a circle that fades from `hex` at `opacity` to transparent. */
export function fillGlow(context: Context, x: number, y: number, radius: number, hex: string, opacity: number): void {
  const colors = [1, 0.85, 0.5, 0.15, 0].map((falloff) => setOpacity(hex, opacity * falloff));
  context.fillStyle = addColorStops(context.createRadialGradient(x, y, 0, x, y, radius), colors);
  fillCircle(context, x, y, radius);
}

export function setOpacity(hex: string, opacity: number): string {
  return `rgb(${parseRgb(hex).join(" ")} / ${opacity})`;
}

export function mixColors(fromHex: string, toHex: string, ratio: number): string {
  return formatHex(interpolate([fromHex, toHex])(ratio));
}

const convertToRgb = converter("rgb");

export function parseRgb(hex: string): Rgb {
  const { r = 0, g = 0, b = 0 } = convertToRgb(hex) ?? {};
  return [r * 255, g * 255, b * 255];
}
