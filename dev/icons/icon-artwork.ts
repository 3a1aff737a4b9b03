/** An almond nail, 300 units wide and 660 high, centered on the origin. */
const NAIL_PATH =
  "M0 -330C58 -330 150 -132 150 78C150 130 149 160 146 192C138 282 80 330 0 330" +
  "C-80 330 -138 282 -146 192C-149 160 -150 130 -150 78C-150 -132 -58 -330 0 -330Z";

/** The long reflection and the dot below it. */
const REFLECTION_PATH =
  "M-22 -244C-66 -170 -102 -40 -102 92a21 21 0 0 0 42 0C-62 -30 -48 -150 -14 -240C-12 -247 -18 -250 -22 -244Z" +
  "M-76 148a21 21 0 1 0 0.1 0Z";

const NAIL_ROTATION_DEGREES = 24;

export interface NailPalette {
  light: string;
  base: string;
  dark: string;
}

function placeNail(content: string, scale: number): string {
  return `<g transform="scale(${scale}) rotate(${NAIL_ROTATION_DEGREES}) translate(0 -16)">${content}</g>`;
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
      <path d="M92 -100C128 40 128 220 50 282" stroke="${light}" stroke-width="24" filter="url(#soften)"/>
    </g>
    <path d="${REFLECTION_PATH}" fill="url(#reflection)"/>`,
    scale,
  );
}

/** Android tints monochrome and notification icons, so only the alpha channel carries the shape. */
export function drawNailSilhouette(scale: number): string {
  return placeNail(`<path d="${NAIL_PATH}${REFLECTION_PATH}" fill="#FFF" fill-rule="evenodd"/>`, scale);
}

export function drawNailShadow(scale: number): string {
  return `<filter id="shadow" x="-60%" y="-30%" width="220%" height="160%"><feGaussianBlur stdDeviation="22"/></filter>
    <g transform="translate(${16 * scale} ${26 * scale})">
      ${placeNail(`<path d="${NAIL_PATH}" fill="#8A1240" opacity="0.32" filter="url(#shadow)"/>`, scale)}
    </g>`;
}

export function drawBackground(): string {
  return `<linearGradient id="background" x2="0.5" y2="1">
      <stop stop-color="#FFF5F8"/><stop offset="1" stop-color="#F8D3E0"/>
    </linearGradient>
    <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;
}
