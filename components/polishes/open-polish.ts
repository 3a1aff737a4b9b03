import { router } from "expo-router";

export function openPolish(polishKey: string): void {
  // The router encodes a parameter once and decodes it twice, which would turn the "%50" in "50%50" into "P".
  router.navigate({ pathname: "/polish/[key]", params: { key: encodeURIComponent(polishKey) } });
}
