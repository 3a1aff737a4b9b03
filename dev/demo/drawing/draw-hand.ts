import { drawAt, drawSprite, setOpacity, type Placement } from "@/dev/demo/drawing/canvas";
import { drawNail, drawNailShadow, type Scene } from "@/dev/demo/drawing/draw-nail";
import { getFingerShadow, getFingerSprite, SKIN_COLORS } from "@/dev/demo/drawing/finger-sprites";
import { getNailSprites } from "@/dev/demo/drawing/nail-sprites";
import type { Finger } from "@/domain/nail";

/** Positions of the cuticles, in drawing order. */
export type Pose = (Placement & { finger: Finger })[];

function drawFinger(scene: Scene, finger: Finger): void {
  const { context, look } = scene;
  const { outline } = getNailSprites(look.shape, look.length);
  const skin = SKIN_COLORS[look.skinTone];

  drawAt(context, { x: 5, y: 1 }, () => {
    context.globalAlpha = 0.42;
    drawSprite(context, getFingerShadow());
  });
  drawAt(context, { y: -10, scale: 0.8 }, () => drawNailShadow(scene, 5, 0.2));
  drawSprite(context, getFingerSprite(look.skinTone));

  // The skin fold around the nail: a lit ridge outside a dark groove.
  drawAt(context, {}, () => {
    context.beginPath();
    context.rect(-14, -15, 28, 20);
    context.clip();
    for (const [hex, lineWidth, opacity] of [
      [skin.highlight, 5, 0.1],
      [skin.highlight, 3.4, 0.16],
      [skin.shadow, 1.8, 0.25],
      [skin.shadow, 0.8, 0.55],
    ] as const) {
      context.strokeStyle = setOpacity(hex, opacity);
      context.lineWidth = lineWidth;
      context.stroke(outline);
    }
  });
  drawNail(scene, finger);
}

export function drawHand(scene: Scene, pose: Pose): void {
  for (const placement of pose) {
    drawAt(scene.context, placement, () => drawFinger(scene, placement.finger));
  }
}
