import { drawAt, drawSprite, paintSprite, type Context } from "@/dev/demo/drawing/canvas";
import { FINISH_PAINTERS } from "@/dev/demo/drawing/nail-finishes";
import { getNailSprites, NAIL_RESOLUTION } from "@/dev/demo/drawing/nail-sprites";
import type { Look } from "@/dev/demo/look";
import type { Random } from "@/dev/demo/random";
import type { Finger } from "@/domain/nail";

export interface Scene {
  context: Context;
  look: Look;
  random: Random;
}

/** Draws the shadow of a nail that is `elevation` units above the surface. */
export function drawNailShadow({ context, look }: Scene, elevation: number, opacity: number): void {
  drawAt(context, { x: elevation, y: elevation * 0.5 }, () => {
    context.globalAlpha = opacity;
    drawSprite(context, getNailSprites(look.shape, look.length).shadow);
  });
}

/** Draws the nail of `finger` with its cuticle at the origin and its tip toward negative y. */
export function drawNail({ context, look, random }: Scene, finger: Finger): void {
  const { outline, height, shading, reflections, getMetal } = getNailSprites(look.shape, look.length);
  const { finish, hex, detailHex } = finger === "ring" ? look.accentDesign : look.design;
  const bounds = { x: -11, y: -height - 1, width: 22, height: height + 2 };

  const sprite = paintSprite(bounds, NAIL_RESOLUTION, (layer) => {
    layer.fillStyle = hex;
    layer.fillRect(bounds.x, bounds.y, bounds.width, bounds.height);
    drawAt(layer, {}, () => FINISH_PAINTERS[finish]({ context: layer, height, hex, detailHex, random, getMetal }));
    layer.globalCompositeOperation = "multiply";
    drawSprite(layer, shading);
    // Each nail faces the light at a slightly different angle. Whole-pixel offsets avoid resampling.
    const offset = { x: random.getInteger(-7, 5) / NAIL_RESOLUTION, y: random.getInteger(-12, 12) / NAIL_RESOLUTION };
    drawAt(layer, offset, () => {
      layer.globalCompositeOperation = "source-over";
      layer.globalAlpha = finish === "bare" ? 0.25 : 1;
      drawSprite(layer, reflections);
    });
    // A mask, because the clip() of an OffscreenCanvas is not antialiased.
    layer.globalCompositeOperation = "destination-in";
    layer.fillStyle = hex;
    layer.fill(outline);
  });
  drawSprite(context, sprite);
}
