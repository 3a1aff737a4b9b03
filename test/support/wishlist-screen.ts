import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";
import type { Idea } from "@/domain/idea";
import { seedIdeas } from "@/test/support/ideas";
import { advanceTimers, type RenderedApp, renderApp } from "@/test/support/render-app";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

// react-native-sortables warns on each render in Jest, where a scroll view has no native view to observe.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Stores `ideas`, runs `prepare`, then opens the Wishlist. */
export async function renderWishlist(
  ideas: Idea[] = [],
  prepare?: (adapters: TestAdapters) => Promise<void>,
): Promise<RenderedApp> {
  const adapters = await createTestAdapters();
  await seedIdeas(adapters, ideas);
  await prepare?.(adapters);
  const app = await renderApp({ adapters, initialUrl: "/wishlist" });
  await advanceTimers();
  return app;
}
