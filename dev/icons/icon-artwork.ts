/** An almond nail, 300 units wide and 660 high, centered on the origin. */
const NAIL_PATH =
  "M0 -330C76 -330 150 -140 150 50V190C150 282 84 330 0 330S-150 282 -150 190V50C-150 -140 -76 -330 0 -330Z";

const REFLECTION_PATH =
  "M-32 -240C-74 -170 -104 -50 -104 120a20 20 0 0 0 40 0C-64 -30 -54 -150 -22 -236C-20 -243 -28 -246 -32 -240Z";

const FINGER_PATH = "M0 -130C130 -130 208 -20 212 170L240 1000H-240L-212 170C-208 -20 -130 -130 0 -130Z";

/** The skin fold below the nail. Without it or a finger, the shape reads as a drop. */
const CUTICLE_PATH = "M-200 150V190C-200 312 -112 382 0 382S200 312 200 190V150";

const NAIL_ROTATION_DEGREES = 24;

export interface NailPalette {
  light: string;
  base: string;
  dark: string;
}

function placeNail(content: string, scale: number): string {
  return `<g transform="scale(${scale}) rotate(${NAIL_ROTATION_DEGREES}) translate(0 -30)">${content}</g>`;
}

export function drawGlossyNail({ light, base, dark }: NailPalette, scale: number): string {
  return placeNail(
    `<radialGradient id="polish" cx="0.36" cy="0.42" r="0.78">
      <stop stop-color="${light}"/><stop offset="0.5" stop-color="${base}"/><stop offset="1" stop-color="${dark}"/>
    </radialGradient>
    <linearGradient id="reflection" x2="0" y2="1">
      <stop stop-color="#FFF" stop-opacity="0.55"/><stop offset="0.5" stop-color="#FFF" stop-opacity="0.95"/>
    </linearGradient>
    <filter id="soften" filterUnits="userSpaceOnUse" x="-400" y="-500" width="800" height="1000">
      <feGaussianBlur stdDeviation="13"/>
    </filter>
    <clipPath id="outline"><path d="${NAIL_PATH}"/></clipPath>
    <path d="${NAIL_PATH}" fill="url(#polish)"/>
    <g clip-path="url(#outline)" fill="none" stroke-linecap="round">
      <path d="${NAIL_PATH}" stroke="${dark}" stroke-width="26" opacity="0.6" filter="url(#soften)"/>
      <path d="M88 -120C118 -20 122 90 118 190" stroke="${light}" stroke-width="24" filter="url(#soften)"/>
    </g>
    <path d="${REFLECTION_PATH}" fill="url(#reflection)"/>`,
    scale,
  );
}

/** Android tints monochrome and notification icons, so only the alpha channel carries the shape. */
export function drawNailSilhouette(scale: number): string {
  return (
    placeNail(`<path d="${NAIL_PATH}${REFLECTION_PATH}" fill="#FFF" fill-rule="evenodd"/>`, scale) +
    drawCuticle("#FFF", scale)
  );
}

export function drawCuticle(color: string, scale: number): string {
  return placeNail(
    `<path d="${CUTICLE_PATH}" fill="none" stroke="${color}" stroke-width="30" stroke-linecap="round"/>`,
    scale,
  );
}

/** Draws the fingertip under the nail, in near-white so that it represents no particular skin tone. */
export function drawFingertip(scale: number): string {
  return placeNail(
    `<linearGradient id="finger">
      <stop stop-color="#FFF1F5"/><stop offset="0.35" stop-color="#FFF"/><stop offset="1" stop-color="#FBDDE7"/>
    </linearGradient>
    <filter id="shadow" x="-60%" y="-30%" width="220%" height="160%"><feGaussianBlur stdDeviation="20"/></filter>
    <g fill="#8A1240" opacity="0.22" transform="translate(22 8)" filter="url(#shadow)">
      <path d="${FINGER_PATH}"/><path d="${NAIL_PATH}"/>
    </g>
    <path d="${FINGER_PATH}" fill="url(#finger)"/>
    <path d="${NAIL_PATH}" fill="#C2255C" opacity="0.25" filter="url(#shadow)"/>`,
    scale,
  );
}

export function drawBackground(): string {
  return `<linearGradient id="background" x2="0.5" y2="1">
      <stop stop-color="#FCE0EA"/><stop offset="1" stop-color="#F5B5CB"/>
    </linearGradient>
    <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;
}
