import { readFileSync } from "node:fs";
import path from "node:path";

/** Returns the CSS variables that the `@variant` block of `theme` declares in globals.css. */
export function readThemeTokens(theme: "light" | "dark"): Record<string, string> {
  const stylesheet = readFileSync(path.join(__dirname, "../../globals.css"), "utf8");
  const declarations = new RegExp(`@variant ${theme} \\{([^}]*)\\}`).exec(stylesheet)?.[1] ?? "";
  return Object.fromEntries([...declarations.matchAll(/(--[\w-]+):\s*([^;]+);/g)].map((match) => match.slice(1)));
}
