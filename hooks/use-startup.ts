import { useEffect, useState } from "react";
import type { Adapters } from "@/adapters/adapters";
import { useAdapters } from "@/hooks/use-adapters";
import { deleteOrphanedFiles } from "@/services/photo-cleanup";
import { loadSettings } from "@/services/settings";
import { useSettingsStore } from "@/store/settings";

type StartupState = { status: "loading" | "ready" } | { status: "failed"; error: unknown };

/** Opens the database and loads the settings. */
export function useStartup(): StartupState & { retry: () => void } {
  const adapters = useAdapters();
  const [state, setState] = useState<StartupState>({ status: "loading" });
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (isLoading) {
      startApp(adapters).then(
        () => setState({ status: "ready" }),
        (error: unknown) => setState({ status: "failed", error }),
      );
    }
  }, [adapters, isLoading]);

  return { ...state, retry: () => setState({ status: "loading" }) };
}

async function startApp(adapters: Adapters): Promise<void> {
  const [settings] = await Promise.all([loadSettings(adapters), adapters.database.open()]);
  useSettingsStore.setState(settings);
  // The next launch repeats a cleanup that fails.
  deleteOrphanedFiles(adapters).catch(() => undefined);
}
