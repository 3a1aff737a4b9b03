import type { ComponentProps, ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useAdapters } from "@/hooks/use-adapters";
import { showErrorToast } from "@/store/toast";

export function OpenSettingsButton(props: Pick<ComponentProps<typeof Button>, "variant" | "size">): ReactNode {
  const { openSettings } = useAdapters();

  function handlePress(): void {
    openSettings().catch((error: unknown) => showErrorToast(error, "Open your phone’s Settings and find Topcoat."));
  }

  return <Button label="Open Settings" onPress={handlePress} {...props} />;
}
