import { getNameKey } from "@/domain/text";

/** A color without its identity within a record. */
export interface Polish {
  brand: string;
  code: string;
  /** Uppercase sRGB `#RRGGBB`. */
  hex: string;
}

export interface PolishColor extends Polish {
  id: string;
}

/** Returns the identity of a polish across records: its brand and code, or its hex value when it has no code. */
export function getPolishKey({ brand, code, hex }: Polish): string {
  const codeKey = getNameKey(code);
  return codeKey === "" ? hex : JSON.stringify([getNameKey(brand), codeKey]);
}

/** Returns the most specific name that the user entered, else the hex value. */
export function getPolishName({ brand, code, hex }: Polish): string {
  return code || brand || hex;
}

/** Parses 3 or 6 hexadecimal digits in any case or width, with an optional "#". Returns null for other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?\s*([0-9A-F]{6}|[0-9A-F]{3})$/.exec(text.normalize("NFKC").trim().toUpperCase())?.[1];
  if (digits === undefined) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}
