import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in a background render. Use it for content that starts off screen, so that the rest shows sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
}
