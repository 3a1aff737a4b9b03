import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";

/** Only one screen is focused at a time, so all screens share one tag. */
const WAKE_LOCK_TAG = "focused-screen";

/** Suspends auto-lock while it is mounted in the focused screen. Mount at most one per screen. */
export function KeepAwake(): ReactNode {
  return useIsFocused() ? <WakeLock /> : null;
}

function WakeLock(): ReactNode {
  useForegroundEffect(renewWakeLock);
  useEffect(() => releaseWakeLock, []);
  return null;
}

/**
 * Once Android has destroyed the activity, both native calls reject and the tag stays registered. The module
 * sets the window flag only when it has no tag, so the tag is released first. `useKeepAwake` does not do this.
 */
function renewWakeLock(): void {
  releaseWakeLock();
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
}

function releaseWakeLock(): void {
  deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
}
