import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";
import { AdaptersContext } from "@/hooks/use-adapters";
import { resetStores } from "@/test/support/stores";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

interface RenderAppOptions {
  adapters?: TestAdapters;
  initialUrl?: string;
}

export interface RenderedApp {
  adapters: TestAdapters;
  getPathname(): string;
  /** Simulates a new process with the same database, files and AsyncStorage. `screen` then queries the new tree. */
  restart(initialUrl?: string): Promise<void>;
}

/** Advances Jest's fake timers by `milliseconds`, and renders the result of the promises that settle meanwhile. */
export async function advanceTimers(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Mounts the real routes and waits for start-up. Query with `screen` from @testing-library/react-native, and navigate
 * with `testRouter` from expo-router/testing-library. Jest's fake timers are on for the rest of the test.
 */
export async function renderApp({ adapters, initialUrl = "/" }: RenderAppOptions = {}): Promise<RenderedApp> {
  const activeAdapters = adapters ?? (await createTestAdapters());
  const wrapper = ({ children }: PropsWithChildren) => (
    <AdaptersContext value={activeAdapters}>{children}</AdaptersContext>
  );

  async function mountRoutes(url: string) {
    const result = await renderRouter("./app", { initialUrl: url, wrapper });
    await advanceTimers();
    return result;
  }

  let routes = await mountRoutes(initialUrl);
  return {
    adapters: activeAdapters,
    getPathname: () => routes.getPathname(),
    async restart(url = "/") {
      await screen.unmount();
      await resetStores();
      routes = await mountRoutes(url);
    },
  };
}
