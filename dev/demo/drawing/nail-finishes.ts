import {
  addColorStops,
  drawAt,
  drawSprite,
  parseRgb,
  type Sprite,
  fillCircle,
  fillGlow,
  mixColors,
  setOpacity,
  type Context,
} from "@/dev/demo/drawing/canvas";
import type { Finish } from "@/dev/demo/look";
import type { Random } from "@/dev/demo/random";

/** The context is filled with `hex`. The cuticle is at the origin, the tip at y = -`height`. */
interface Surface {
  context: Context;
  height: number;
  hex: string;
  detailHex: string;
  random: Random;
  getMetal: () => Sprite;
}

const DOT_PATH = "M0 -1a1 1 0 1 0 0.01 0Z";
const HEART_PATH = "M0 1.1C-1.9 -0.1 -1 -1.6 0 -0.55C1 -1.6 1.9 -0.1 0 1.1Z";
const STAR_PATH = "M0 -1.4Q0.12 -0.12 1 0Q0.12 0.12 0 1.4Q-0.12 0.12 -1 0Q-0.12 -0.12 0 -1.4Z";

function fillNail({ context, height }: Surface, style: CanvasGradient): void {
  context.fillStyle = style;
  context.fillRect(-11, -height, 22, height);
}

/** Fills `motif` with `detailHex` at each point of a staggered grid. */
function paintMotifs({ context, height, detailHex }: Surface, motif: string, spacing: number, scale: number): void {
  context.fillStyle = detailHex;
  for (let row = 0; row * spacing * 0.62 < height; row++) {
    for (const column of row % 2 === 0 ? [-1, 0, 1] : [-0.5, 0.5]) {
      const placement = { x: column * spacing, y: -5 - row * spacing * 0.62, scale };
      drawAt(context, placement, () => context.fill(new Path2D(motif)));
    }
  }
}

function paintParticles({ context, height, random }: Surface, colors: string[], count: number, size: number): void {
  for (const color of colors) {
    context.fillStyle = color;
    for (let index = 0; index < count; index++) {
      const edge = size * random.getNumber(0.4, 1);
      context.fillRect(random.getNumber(-10, 10), -random.getNumber(0, height), edge, edge);
    }
  }
}

function paintTip({ context, height, detailHex }: Surface, depth: number): void {
  context.fillStyle = detailHex;
  const y = depth - height;
  context.fill(new Path2D(`M-11 ${y + 11}C-8 ${y - 3.6} 8 ${y - 3.6} 11 ${y + 11}V${-height}H-11Z`));
}

function paintBare(surface: Surface): void {
  fillGlow(surface.context, 0, 0, 8, surface.detailHex, 0.7);
  paintTip(surface, 2.4);
}

function paintOmbre(surface: Surface): void {
  const { context, height, hex, detailHex } = surface;
  fillNail(surface, addColorStops(context.createLinearGradient(0, -height * 0.4, 0, -height * 0.9), [hex, detailHex]));
}

function paintGlitter(surface: Surface): void {
  const { context, height, hex, random } = surface;
  const shades = [mixColors(hex, "#3A1C08", 0.45), mixColors(hex, "#3A1C08", 0.2), mixColors(hex, "#FFFFFF", 0.45)];
  paintParticles(surface, shades, 260, 0.8);
  paintParticles(surface, ["#FFFDF2"], 70, 0.7);
  for (let index = 0; index < 6; index++) {
    fillGlow(context, random.getNumber(-7, 7), -random.getNumber(3, height), 1.4, "#FFFFFF", 1);
  }
}

function paintChrome({ context, hex, getMetal }: Surface): void {
  // A pale polish is pearly, not metallic, so its reflections have less contrast.
  context.globalAlpha = parseRgb(hex)[1] > 210 ? 0.55 : 1;
  context.globalCompositeOperation = "hard-light";
  drawSprite(context, getMetal());
}

function paintCatEye(surface: Surface): void {
  const { context, height, hex, detailHex } = surface;
  const shimmer = mixColors(mixColors(hex, "#FFFFFF", 0.4), detailHex, 0.3);
  const dark = mixColors(hex, "#000000", 0.45);
  const bands = [dark, hex, mixColors(hex, shimmer, 0.25), shimmer, hex, hex, dark];
  fillNail(surface, addColorStops(context.createLinearGradient(-12, -height * 0.2, 12, -height * 0.85), bands));
  paintParticles(surface, [setOpacity(shimmer, 0.6)], 350, 0.3);
}

function paintMarble({ context, height, detailHex, random }: Surface): void {
  for (let index = 0; index < 4; index++) {
    const y = (-height * (index + random.getNumber(0, 0.6))) / 4;
    const bend = random.getNumber(3, 12);
    const vein = new Path2D(`M-12 ${y + 5}C-4 ${y + 4 - bend} 2 ${y - 6 + bend} 12 ${y - random.getNumber(4, 16)}`);
    for (const lineWidth of [6, 4.5, 3, 1.6, 0.5]) {
      context.lineWidth = lineWidth * random.getNumber(0.7, 1.1);
      context.strokeStyle = setOpacity(detailHex, lineWidth < 1 ? 0.7 : 0.11);
      context.stroke(vein);
    }
  }
}

function paintTortoiseshell({ context, height, detailHex, random }: Surface): void {
  fillGlow(context, 0, -height / 2, 14, "#F0A93A", 0.6);
  for (let index = 0; index < height / 4; index++) {
    const x = (index % 2 === 0 ? 1 : -1) * random.getNumber(2, 8);
    const y = -2 - index * 4;
    fillGlow(context, x, y, 6.5, "#6E2A0A", 0.7);
    for (let layer = 0; layer < 3; layer++) {
      fillGlow(context, x + random.getNumber(-2, 2), y + random.getNumber(-2, 2), 3.4, detailHex, 1);
    }
  }
}

function paintDaisies({ context, height, detailHex, random }: Surface): void {
  for (let index = 0; index < height / 11; index++) {
    const placement = { x: index % 2 === 0 ? 4.2 : -4.2, y: -7 - index * 10, rotation: random.getNumber(0, 60) };
    drawAt(context, placement, () => {
      context.fillStyle = detailHex;
      for (let petal = 0; petal < 7; petal++) {
        context.rotate((2 * Math.PI) / 7);
        context.beginPath();
        context.ellipse(2.4, 0, 1.6, 0.9, 0, 0, 2 * Math.PI);
        context.fill();
      }
      context.fillStyle = "#F0B63C";
      fillCircle(context, 0, 0, 1.1);
    });
  }
}

function paintStars(surface: Surface): void {
  const { context, height, detailHex, random } = surface;
  paintParticles(surface, [detailHex], 26, 0.6);
  for (let index = 0; index < 3; index++) {
    const x = (index % 2 === 0 ? 1 : -1) * random.getNumber(2, 4);
    const placement = { x, y: -height * (0.22 + index * 0.24), scale: 3.8 - index * 0.8 };
    drawAt(context, placement, () => context.fill(new Path2D(STAR_PATH)));
  }
}

function paintSwirl({ context, height, detailHex }: Surface): void {
  context.strokeStyle = detailHex;
  for (const lineWidth of [3, 0.7, 1.5]) {
    context.lineWidth = lineWidth;
    context.stroke(new Path2D(`M-12 -2C10 ${-height * 0.2} -14 ${-height * 0.6} 6 ${-height - 2}`));
    context.translate(4.6, 2);
  }
}

export const FINISH_PAINTERS: Record<Finish, (surface: Surface) => void> = {
  bare: paintBare,
  solid: () => {},
  french: (surface) => paintTip(surface, surface.height * 0.24),
  ombre: paintOmbre,
  glitter: paintGlitter,
  dots: (surface) => paintMotifs(surface, DOT_PATH, 8, 1),
  chrome: paintChrome,
  marble: paintMarble,
  hearts: (surface) => paintMotifs(surface, HEART_PATH, 10, 2),
  "cat-eye": paintCatEye,
  tortoiseshell: paintTortoiseshell,
  daisies: paintDaisies,
  stars: paintStars,
  aura: ({ context, height, detailHex }) => {
    context.scale(1, 1.6);
    fillGlow(context, 0, -height * 0.29, 12, detailHex, 1);
  },
  swirl: paintSwirl,
};
