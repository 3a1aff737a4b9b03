import { drawAt, drawSprite, type Context } from "@/dev/demo/drawing/canvas";
import { FINISH_PAINTERS } from "@/dev/demo/drawing/nail-finishes";
import { getNailSprites } from "@/dev/demo/drawing/nail-sprites";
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
  const { outline, height, shading, reflections } = getNailSprites(look.shape, look.length);
  const { finish, hex, detailHex } = finger === "ring" ? look.accentDesign : look.design;

  context.save();
  context.clip(outline);
  context.fillStyle = hex;
  context.fillRect(-11, -height, 22, height);
  drawAt(context, {}, () => FINISH_PAINTERS[finish]({ context, height, hex, detailHex, random }));
  context.globalCompositeOperation = "multiply";
  drawSprite(context, shading);
  context.globalCompositeOperation = "source-over";
  context.globalAlpha = finish === "bare" ? 0.25 : 1;
  context.translate(random.getNumber(-0.9, 0.6), random.getNumber(-1.5, 1.5));
  drawSprite(context, reflections);
  context.restore();
}
