import { addColorStops, drawAt, drawSprite, setOpacity, type Placement } from "@/dev/demo/drawing/canvas";
import { drawNail, drawNailShadow, type Scene } from "@/dev/demo/drawing/draw-nail";
import { getFingerSprite, SKIN_COLORS } from "@/dev/demo/drawing/finger-sprites";
import { getNailSprites } from "@/dev/demo/drawing/nail-sprites";
import { GOLD_BANDS } from "@/dev/demo/drawing/props";
import type { Finger } from "@/domain/nail";

/** Positions of the cuticles, in drawing order. The palm is never in the frame. */
const FINGER_PLACEMENTS: [Finger, Placement][] = [
  ["pinky", { x: 43, y: 38, rotation: 6, scale: 0.84 }],
  ["index", { x: -44.5, y: 11, rotation: -2.5, scale: 0.98 }],
  ["ring", { x: 17, y: 4, rotation: 1.5, scale: 0.97 }],
  ["middle", { x: -13, y: -8, rotation: 0, scale: 1.03 }],
];

function drawGoldBand({ context }: Scene, y: number): void {
  const band = new Path2D(`M-15.4 ${y}Q0 ${y + 6} 15.4 ${y}`);
  context.lineCap = "round";
  context.lineWidth = 2.6;
  context.strokeStyle = "#4A200C38";
  drawAt(context, { x: 0.2, y: 0.7 }, () => context.stroke(band));
  context.lineWidth = 1.9;
  context.strokeStyle = addColorStops(context.createLinearGradient(-16, 0, 16, 0), GOLD_BANDS);
  context.stroke(band);
  context.lineWidth = 0.4;
  context.strokeStyle = "#FFF6DAB0";
  drawAt(context, { y: -0.3 }, () => context.stroke(band));
}

function drawFinger(scene: Scene, finger: Finger): void {
  const { context, look } = scene;
  const { outline } = getNailSprites(look.shape, look.length);
  const skin = SKIN_COLORS[look.skinTone];

  drawAt(context, { y: -8, scale: 0.86 }, () => drawNailShadow(scene, 5, 0.24));
  drawSprite(context, getFingerSprite(look.skinTone));

  // The skin fold around the nail: a lit ridge outside a dark groove.
  for (const [hex, lineWidth, opacity] of [
    [skin.highlight, 3.6, 0.22],
    [skin.shadow, 1.8, 0.25],
    [skin.shadow, 0.8, 0.55],
  ] as const) {
    const colors = [setOpacity(hex, opacity), setOpacity(hex, 0)];
    context.strokeStyle = addColorStops(context.createLinearGradient(0, -8, 0, -17), colors);
    context.lineWidth = lineWidth;
    context.stroke(outline);
  }
  drawNail(scene, finger);

  if (finger === "ring" && look.seed % 3 === 0) {
    drawGoldBand(scene, 38);
    drawGoldBand(scene, 42);
  }
}

export function drawHand(scene: Scene, handPlacement: Placement): void {
  drawAt(scene.context, handPlacement, () => {
    for (const [finger, placement] of FINGER_PLACEMENTS) {
      drawAt(scene.context, placement, () => drawFinger(scene, finger));
    }
  });
}
