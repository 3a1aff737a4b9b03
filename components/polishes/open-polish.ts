import { router } from "expo-router";

export function openPolish(polishKey: string): void {
  // The router encodes a parameter once and decodes it twice, which would turn the "%50" in "50%50" into "P".
  // oxlint-disable-next-line no-restricted-properties -- From another polish, `navigate` would replace that polish.
  router.push(
    { pathname: "/polish", params: { key: encodeURIComponent(polishKey) } },
    // Keeps one screen per polish in the stack, so that a double tap opens one.
    { dangerouslySingular: (_routeName, parameters) => String(parameters.key) },
  );
}
