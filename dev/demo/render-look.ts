import { drawBackdrop, FRAME } from "@/dev/demo/drawing/backdrops";
import { createContext } from "@/dev/demo/drawing/canvas";
import { COMPOSITION_PAINTERS } from "@/dev/demo/drawing/compositions";
import type { Look } from "@/dev/demo/look";
import { createRandom } from "@/dev/demo/random";
import { PHOTO_ENCODING } from "@/domain/photo";
import type { Size } from "@/domain/viewport";

/** Returns a JPEG of `look`. The scene is square, and is cropped around its center to fill `size`. */
export async function renderLook(look: Look, { width, height }: Size): Promise<Uint8Array<ArrayBuffer>> {
  const context = createContext(width, height);
  const scale = Math.max(width, height) / FRAME.width;
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);

  const scene = { context, look, random: createRandom(look.seed) };
  drawBackdrop(scene);
  COMPOSITION_PAINTERS[look.composition](scene);

  const blob = await context.canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_ENCODING.quality });
  return new Uint8Array(await blob.arrayBuffer());
}
