import { ExpoRoot } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import type { Adapters } from "@/adapters/adapters";
import { AdaptersContext } from "@/hooks/use-adapters";

export type RouteContext = ComponentProps<typeof ExpoRoot>["context"];

export const appRoutes = require.context("../../app");

/** The component that both entry points mount. */
export function AppRoot({ adapters, routes = appRoutes }: { adapters: Adapters; routes?: RouteContext }): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
