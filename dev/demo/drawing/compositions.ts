import { drawAt, type Placement } from "@/dev/demo/drawing/canvas";
import { drawHand } from "@/dev/demo/drawing/draw-hand";
import { drawNail, drawNailShadow, type Scene } from "@/dev/demo/drawing/draw-nail";
import { drawBottle, drawCard, drawCuff } from "@/dev/demo/drawing/props";
import type { Composition } from "@/dev/demo/look";
import { FINGERS, type Finger } from "@/domain/nail";
import { NAIL_HEIGHTS } from "@/domain/nail-geometry";

const PRESS_ON_SCALES: Record<Finger, number> = { thumb: 1.2, index: 1, middle: 1.08, ring: 1, pinky: 0.84 };

function drawPressOn(scene: Scene, finger: Finger, placement: Placement): void {
  drawAt(scene.context, { ...placement, scale: PRESS_ON_SCALES[finger] * (placement.scale ?? 1) }, () => {
    drawNailShadow(scene, 2, 0.42);
    drawNail(scene, finger);
  });
}

function drawDiagonal(scene: Scene): void {
  const rotation = scene.random.pickItem([-38, -24, 26, 40, 205, 150]);
  drawHand(scene, { rotation, scale: 1.34 });
}

function drawCloseup(scene: Scene): void {
  drawAt(scene.context, { rotation: 24, scale: 1.95 }, () => drawHand(scene, { x: -8, y: 18 }));
}

function drawHandInCuff(scene: Scene): void {
  const { context, look, random } = scene;
  drawAt(context, { rotation: random.pickItem([-34, 30, -26, 38]), scale: 1.12 }, () => {
    drawHand(scene, { x: 2, y: -14 });
    drawAt(context, { x: -2, y: 72, rotation: 8 }, () => drawCuff(context, look.backdropHex));
  });
}

function drawHandWithBottle(scene: Scene): void {
  const { context, look, random } = scene;
  context.scale(random.pickItem([-1, 1]), 1);
  drawAt(context, { x: -63, y: -24, rotation: random.getNumber(-6, 4), scale: 0.88 }, () =>
    drawBottle(context, look.design.hex),
  );
  drawHand(scene, { x: 30, y: -2, rotation: random.getNumber(-18, -10), scale: 1.06 });
}

function drawSetOnCard(scene: Scene): void {
  const { context, look, random } = scene;
  const height = NAIL_HEIGHTS[look.length];
  const scale = Math.min(1.2, 50 / height);
  drawAt(context, { rotation: random.getNumber(-9, 9) }, () => {
    drawCard(context);
    for (const centerY of [-33, 33]) {
      FINGERS.forEach((finger, index) =>
        drawPressOn(scene, finger, { x: -55 + index * 28.5, y: centerY + height * scale * 0.55, scale }),
      );
    }
  });
}

function drawSetInFan(scene: Scene): void {
  const { context, random } = scene;
  const startAngle = random.getNumber(0, 36);
  [...FINGERS, ...FINGERS].forEach((finger, index) =>
    drawAt(context, { rotation: startAngle + index * 36 }, () => drawPressOn(scene, finger, { y: -33, scale: 1.08 })),
  );
}

function drawSetAsPattern(scene: Scene): void {
  const { context, random } = scene;
  drawAt(context, { rotation: random.pickItem([-28, 24]), scale: 1.8 }, () => {
    for (let column = -2; column <= 2; column++) {
      for (let row = -1; row <= 1; row++) {
        const finger = (column + row * 2) % 3 === 1 ? "ring" : "index";
        drawPressOn(scene, finger, { x: column * 28, y: 22 + row * 56 + (column % 2) * 28 });
      }
    }
  });
}

export const COMPOSITION_PAINTERS: Record<Composition, (scene: Scene) => void> = {
  diagonal: drawDiagonal,
  closeup: drawCloseup,
  cuff: drawHandInCuff,
  bottle: drawHandWithBottle,
  card: drawSetOnCard,
  fan: drawSetInFan,
  pattern: drawSetAsPattern,
};
