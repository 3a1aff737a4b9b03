import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` each time the app returns to the foreground. Returns the function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls `effect` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    return subscribeToForeground(() => runEffect());
  }, []);
}
