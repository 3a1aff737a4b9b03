import memoize from "lodash-es/memoize";
import { parseRgb, readPixels, shadeSprite, type Sprite } from "@/dev/demo/drawing/canvas";
import { getNoise, getPulse, interpolateLinear, smoothstep } from "@/dev/demo/drawing/shader-math";
import type { SkinTone } from "@/dev/demo/look";

export const SKIN_COLORS: Record<SkinTone, { shadow: string; base: string; highlight: string }> = {
  fair: { shadow: "#B67A66", base: "#ECC1A8", highlight: "#FBE4D3" },
  light: { shadow: "#A9654F", base: "#E2AC8E", highlight: "#F7D5BE" },
  olive: { shadow: "#935A3E", base: "#D29F78", highlight: "#EFCAA8" },
  tan: { shadow: "#7B432A", base: "#BD835A", highlight: "#E0B089" },
  brown: { shadow: "#542A19", base: "#96603F", highlight: "#C48F68" },
  deep: { shadow: "#341911", base: "#6B402B", highlight: "#9E6C4F" },
};

/** The cuticle is at the origin, and the finger extends toward positive y. */
const BOUNDS = { x: -22, y: -30, width: 50, height: 170 };
const RESOLUTION = 5;
const SHADOW_RGB = [56, 20, 14] as const;
const TIP_Y = -25;
const DISTAL_JOINT_Y = 19;
const MIDDLE_JOINT_Y = 64;

function getHalfWidth(y: number): number {
  const tipRatio = Math.min(1, Math.max(0, (y - 3) / (TIP_Y - 3)));
  const taper = 12.7 + 4.6 * smoothstep(-30, 115, y);
  const joints = 0.55 * getPulse(DISTAL_JOINT_Y, 18, y) + 0.9 * getPulse(MIDDLE_JOINT_Y, 24, y);
  return (taper + joints) * Math.sqrt(1 - tipRatio ** 2.8);
}

/** Returns the change in brightness from the creases of the joint at `jointY`. */
function getCreases(x: number, y: number, jointY: number, radius: number): number {
  const strength = getPulse(jointY, radius, y) * getPulse(0, 14, x);
  if (strength === 0) {
    return 0;
  }
  const phase = (y - jointY) * (1.9 + 0.008 * x * x) + 1.6 * getNoise(x * 0.16, y * 0.3);
  return strength * (0.25 - (0.5 + 0.5 * Math.sin(phase)) ** 3);
}

function getShadowOpacity(x: number, y: number, halfWidth: number): number {
  const distance = Math.hypot(x - 3.5, Math.min(0, y + 10));
  return 0.46 * smoothstep(7, -6, distance - Math.max(halfWidth, 12));
}

/** Shared by all skin tones. The channels are brightness, flush, skin coverage and opacity including the shadow. */
const getLightMap = memoize((): Uint8ClampedArray => {
  let rowY = Number.NaN;
  let halfWidth = 0;
  const sprite = shadeSprite(BOUNDS, RESOLUTION, (x, y, pixel) => {
    if (y !== rowY) {
      rowY = y;
      halfWidth = getHalfWidth(y);
    }
    const coverage = halfWidth === 0 ? 0 : smoothstep(0.2, -0.2, Math.abs(x) - halfWidth);
    const opacity = interpolateLinear(getShadowOpacity(x, y, halfWidth), 1, coverage);
    pixel[2] = (255 * coverage) / opacity;
    pixel[3] = 255 * opacity;
    if (coverage === 0) {
      return;
    }
    const across = Math.min(1, Math.max(-1, x / halfWidth));
    const facing = Math.sqrt(1 - 0.94 * across * across);
    const diffuse = 0.64 * facing - 0.2 * across - 0.03 + 0.12 * getPulse(-0.3, 0.55, across);
    const bounce = 0.13 * smoothstep(0.72, 1, across);
    const relief =
      0.06 * (getPulse(DISTAL_JOINT_Y - 10, 10, y) + getPulse(MIDDLE_JOINT_Y - 16, 22, y)) * facing -
      0.04 * (getPulse(DISTAL_JOINT_Y + 2, 10, y) + getPulse(MIDDLE_JOINT_Y + 3, 16, y)) -
      0.12 * smoothstep(-8, TIP_Y, y);
    const creases = 0.1 * getCreases(x, y, DISTAL_JOINT_Y, 7) + 0.13 * getCreases(x, y, MIDDLE_JOINT_Y, 13);
    const texture = 0.018 * getNoise(x * 1.5, y * 2.4) + 0.014 * getNoise(x * 0.2, y * 0.15);
    pixel[0] = 255 * (diffuse + bounce + relief + creases + texture);
    pixel[1] = 255 * (smoothstep(16, -10, y) + 0.4 * getPulse(MIDDLE_JOINT_Y, 18, y));
  });
  return readPixels(sprite);
});

export const getFingerSprite = memoize((skinTone: SkinTone): Sprite => {
  const shadow = parseRgb(SKIN_COLORS[skinTone].shadow);
  const base = parseRgb(SKIN_COLORS[skinTone].base);
  const highlight = parseRgb(SKIN_COLORS[skinTone].highlight);
  const data = getLightMap();
  let offset = 0;
  return shadeSprite(BOUNDS, RESOLUTION, (_x, _y, pixel) => {
    const brightness = (data[offset] ?? 0) / 255;
    const flush = (data[offset + 1] ?? 0) / 255;
    const target = brightness < 0.55 ? shadow : highlight;
    const ratio = brightness < 0.55 ? 1 - brightness / 0.55 : (brightness - 0.55) / 0.45;
    const coverage = (data[offset + 2] ?? 0) / 255;
    const red = interpolateLinear(base[0], target[0], ratio) * (1 + 0.015 * flush);
    const green = interpolateLinear(base[1], target[1], ratio) * (1 - 0.04 * flush);
    const blue = interpolateLinear(base[2], target[2], ratio) * (1 - 0.02 * flush);
    pixel[0] = interpolateLinear(SHADOW_RGB[0], red, coverage);
    pixel[1] = interpolateLinear(SHADOW_RGB[1], green, coverage);
    pixel[2] = interpolateLinear(SHADOW_RGB[2], blue, coverage);
    pixel[3] = data[offset + 3] ?? 0;
    offset += 4;
  });
});
