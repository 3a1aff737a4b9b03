import memoize from "lodash-es/memoize";
import type { ComponentType, ReactNode } from "react";
import { type EdgeInsets, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { appRoutes, type RouteContext } from "@/components/app/app-root";
import { getPreviewParameters } from "@/dev/preview-parameters";

interface RouteModule {
  default: ComponentType;
}

// The router sets all insets to zero on the web, so they are provided again at each layout where iOS changes them.
const INSETS_BY_LAYOUT: Record<string, EdgeInsets> = {
  "./_layout.tsx": { top: 54, right: 0, bottom: 34, left: 0 },
  // Inside a tab, the bottom inset includes the tab bar.
  "./(tabs)/_layout.tsx": { top: 54, right: 0, bottom: 96, left: 0 },
};

/** Throws during rendering when `launchState` is "crashing". */
function CrashTrigger(): ReactNode {
  if (getPreviewParameters().launchState === "crashing") {
    throw new Error("Render error: launchState is crashing");
  }
  return null;
}

function loadRoute(path: string): RouteModule {
  const routeModule = appRoutes<RouteModule>(path);
  const insets = INSETS_BY_LAYOUT[path];
  if (!insets) {
    return routeModule;
  }
  const Layout = routeModule.default;
  return {
    ...routeModule,
    default: (): ReactNode => (
      <SafeAreaInsetsContext value={insets}>
        <CrashTrigger />
        <Layout />
      </SafeAreaInsetsContext>
    ),
  };
}

/** The app's routes, with a phone's safe-area insets. */
export const previewRoutes = Object.assign(memoize(loadRoute), {
  id: "preview-routes",
  keys: () => appRoutes.keys(),
  resolve: (path: string) => appRoutes.resolve(path),
}) as RouteContext;
