import type { Polish } from "@/domain/color";

/** All brands are invented. */
export const DEMO_POLISHES = {
  cherry: { brand: "Vernelle", code: "214 Black Cherry", hex: "#7D1128" },
  scarlet: { brand: "Vernelle", code: "108 Opening Night", hex: "#C8142F" },
  ballet: { brand: "Vernelle", code: "012 First Position", hex: "#F0C3C2" },
  mauve: { brand: "Vernelle", code: "156 Dusty Rose", hex: "#BC7A86" },
  plum: { brand: "Vernelle", code: "231 Damson", hex: "#55213F" },
  gold: { brand: "Vernelle", code: "900 Gold Leaf", hex: "#D9AE5F" },
  milk: { brand: "Mochi Gel", code: "M01 Milk Bath", hex: "#F6ECE6" },
  nude: { brand: "Mochi Gel", code: "M07 Bare Peach", hex: "#E9B9A8" },
  pearl: { brand: "Mochi Gel", code: "C02 Pearl Glaze", hex: "#EDDDE0" },
  lilac: { brand: "Mochi Gel", code: "P14 Wisteria", hex: "#B9A0DC" },
  matcha: { brand: "Mochi Gel", code: "P22 Matcha Latte", hex: "#A3B88A" },
  butter: { brand: "Mochi Gel", code: "P05 Butter", hex: "#F6DE8D" },
  sky: { brand: "Mochi Gel", code: "P31 Hydrangea", hex: "#9FC0E8" },
  emerald: { brand: "Orla & Finch", code: "47 Evergreen", hex: "#0F5A47" },
  navy: { brand: "Orla & Finch", code: "52 Midnight Swim", hex: "#1B2A5C" },
  espresso: { brand: "Orla & Finch", code: "38 Espresso", hex: "#45261E" },
  amber: { brand: "Orla & Finch", code: "33 Amber Jelly", hex: "#C2741F" },
  terracotta: { brand: "Orla & Finch", code: "29 Terracotta", hex: "#BB5536" },
  ink: { brand: "Orla & Finch", code: "99 Ink", hex: "#1A171C" },
  coral: { brand: "Solmara", code: "S18 Papaya", hex: "#FA6E55" },
  fuchsia: { brand: "Solmara", code: "S24 Bougainvillea", hex: "#E0307F" },
  cobalt: { brand: "Solmara", code: "S40 Santorini", hex: "#2050C8" },
  lagoon: { brand: "Solmara", code: "S36 Lagoon", hex: "#4DBDB5" },
  white: { brand: "Solmara", code: "S00 Chalk", hex: "#FCFAF7" },
  silver: { brand: "Solmara", code: "S90 Mirror", hex: "#B9BDC9" },
  rubberBase: { brand: "Mochi Gel", code: "Rubber Base", hex: "#F3DEDA" },
  peelOffBase: { brand: "Solmara", code: "Peel-Off Base", hex: "#F1EAE2" },
  glassTop: { brand: "Mochi Gel", code: "Glass Top Coat", hex: "#F4F4F6" },
  quickTop: { brand: "Solmara", code: "No-Wipe Top Coat", hex: "#EEF1F3" },
} satisfies Record<string, Polish>;

export type PolishName = keyof typeof DEMO_POLISHES;
