import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { Adapters } from "@/adapters/adapters";
import { AdaptersContext } from "@/hooks/use-adapters";

const routeContext = require.context("../../app");

/** The component that both entry points mount. */
export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
