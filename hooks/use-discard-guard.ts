import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useAdapters } from "@/hooks/use-adapters";

interface DiscardGuardOptions {
  hasChanges: boolean;
  /** While true, an attempt to leave is ignored. */
  isLocked?: boolean;
  onDiscard?: () => void;
}

/**
 * Asks for confirmation before Cancel, a swipe down or the Android back button closes a screen with changes.
 * Returns the function that disables the guard, to be called before navigating away after a save.
 */
export function useDiscardGuard({ hasChanges, isLocked = false, onDiscard }: DiscardGuardOptions): () => void {
  const { dialogs } = useAdapters();
  const [isEnabled, setIsEnabled] = useState(true);

  async function confirmRemoval(repeatRemoval: () => void): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: "Discard changes?",
      message: "What you entered here won’t be saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsEnabled(false);
      onDiscard?.();
      repeatRemoval();
    }
  }

  const disablePrevention = usePreventRemove(isEnabled && (hasChanges || isLocked), ({ repeat }) => {
    if (!isLocked) {
      void confirmRemoval(repeat);
    }
  });

  return () => {
    setIsEnabled(false);
    disablePrevention();
  };
}
