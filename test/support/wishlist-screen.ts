import type { Idea } from "@/domain/idea";
import { seedIdeas } from "@/test/support/ideas";
import { advanceTimers, type RenderedApp, renderApp } from "@/test/support/render-app";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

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
