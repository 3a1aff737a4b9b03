export function interpolateLinear(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Returns 0 at `from`, 1 at `to` and a smooth curve between them. `from` can be the larger value. */
export function smoothstep(from: number, to: number, value: number): number {
  const ratio = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return ratio * ratio * (3 - 2 * ratio);
}

/** Returns 1 at `center`, falling smoothly to 0 at a distance of `radius`. */
export function getPulse(center: number, radius: number, value: number): number {
  return smoothstep(radius, 0, Math.abs(value - center));
}

function hashCoordinates(column: number, row: number): number {
  const bits = Math.imul(column, 374_761_393) + Math.imul(row, 668_265_263);
  return (Math.imul(bits ^ (bits >> 13), 1_274_126_177) >> 8) / 2 ** 23;
}

/** Returns value noise from -1 to 1 with features about one unit wide. */
export function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const ratioX = smoothstep(0, 1, x - column);
  return interpolateLinear(
    interpolateLinear(hashCoordinates(column, row), hashCoordinates(column + 1, row), ratioX),
    interpolateLinear(hashCoordinates(column, row + 1), hashCoordinates(column + 1, row + 1), ratioX),
    smoothstep(0, 1, y - row),
  );
}

export function getFractalNoise(x: number, y: number): number {
  return 0.6 * getNoise(x, y) + 0.27 * getNoise(2.1 * x + y, 2.1 * y - x) + 0.13 * getNoise(5.3 * x, 5.3 * y);
}
