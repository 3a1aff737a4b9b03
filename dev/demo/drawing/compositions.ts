import { drawAt, type Placement } from "@/dev/demo/drawing/canvas";
import { drawHand, type Pose } from "@/dev/demo/drawing/draw-hand";
import { drawNail, drawNailShadow, type Scene } from "@/dev/demo/drawing/draw-nail";
import { drawBottle, drawCard, drawCuff } from "@/dev/demo/drawing/props";
import type { Composition } from "@/dev/demo/look";
import { FINGERS, type Finger } from "@/domain/nail";
import { NAIL_HEIGHTS } from "@/domain/nail-geometry";

const RELAXED_POSE: Pose = [
  { finger: "pinky", x: 46, y: 38, rotation: 7, scale: 0.84 },
  { finger: "index", x: -47, y: 11, rotation: -4, scale: 0.98 },
  { finger: "ring", x: 18, y: 5, rotation: 2.5, scale: 0.97 },
  { finger: "middle", x: -14, y: -8, rotation: -0.5, scale: 1.03 },
];

/** Curled fingers end almost in line. */
const GRIP_POSE: Pose = [
  { finger: "pinky", x: 43, y: 19, rotation: -3, scale: 0.84 },
  { finger: "ring", x: 15, y: 3, rotation: -2, scale: 0.97 },
  { finger: "middle", x: -15, y: -3, rotation: 0, scale: 1.03 },
  { finger: "index", x: -46, y: 5, rotation: 2, scale: 0.98 },
];

const PRESS_ON_SCALES: Record<Finger, number> = { thumb: 1.2, index: 1, middle: 1.08, ring: 1, pinky: 0.84 };

function drawPressOn(scene: Scene, finger: Finger, placement: Placement): void {
  drawAt(scene.context, { ...placement, scale: PRESS_ON_SCALES[finger] * (placement.scale ?? 1) }, () => {
    drawNailShadow(scene, 2, 0.42);
    drawNail(scene, finger);
  });
}

function drawDiagonal(scene: Scene): void {
  const { context, random } = scene;
  const rotation = random.pickItem([-38, -24, 26, 40, 205, 150]);
  drawAt(context, { rotation, scale: 1.22 }, () =>
    drawAt(context, { x: 2, y: -2 }, () => drawHand(scene, RELAXED_POSE)),
  );
}

function drawCloseup(scene: Scene): void {
  const { context } = scene;
  drawAt(context, { rotation: -32, scale: 2.1 }, () =>
    drawAt(context, { x: -12, y: 16 }, () => drawHand(scene, RELAXED_POSE)),
  );
}

function drawHandInCuff(scene: Scene): void {
  const { context, look, random } = scene;
  drawAt(context, { rotation: random.pickItem([-20, 18, 165, 198]), scale: 1.2 }, () => {
    drawAt(context, { x: 2, y: -12 }, () => drawHand(scene, GRIP_POSE));
    drawAt(context, { y: 44 }, () => drawCuff(context, look.backdropHex));
  });
}

function drawHandWithBottle(scene: Scene): void {
  const { context, look, random } = scene;
  drawAt(context, { rotation: random.getNumber(-16, 4) }, () => {
    drawAt(context, { x: -22, y: -42, scale: 1.25 }, () => drawBottle(context, look.design.hex));
    drawAt(context, { x: 18, y: 24, rotation: -78, scale: 1.08 }, () => {
      context.scale(-1, 1);
      drawHand(scene, GRIP_POSE);
    });
  });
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
    drawAt(context, { rotation: startAngle + index * 36 }, () => drawPressOn(scene, finger, { y: -34, scale: 1.12 })),
  );
}

function drawSetAsPattern(scene: Scene): void {
  const { context, random } = scene;
  drawAt(context, { rotation: random.pickItem([-28, 24]), scale: 1.6 }, () => {
    for (let column = -3; column <= 3; column++) {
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
