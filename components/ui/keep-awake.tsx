import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";

const WAKE_LOCK_TAG = "focused-screen";

/** During a transition, the next screen can acquire the lock before the previous screen releases it. */
let holderCount = 0;

/** Suspends auto-lock while it is mounted in the focused screen. */
export function KeepAwake(): ReactNode {
  return useIsFocused() ? <WakeLock /> : null;
}

function WakeLock(): ReactNode {
  useForegroundEffect(renewWakeLock);
  useEffect(() => registerHolder(), []);
  return null;
}

/** Returns the function that unregisters the holder, and releases the lock when it was the last one. */
function registerHolder(): () => void {
  holderCount += 1;
  return () => {
    holderCount -= 1;
    if (holderCount === 0) {
      releaseWakeLock();
    }
  };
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
