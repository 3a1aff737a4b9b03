import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

/** Longer than the interval of a double tap on either platform. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

interface DoubleTapGuardProps {
  /** Identifies the content that `children` dismiss. Null while it loads. */
  contentKey: string | null;
  children: ReactNode;
}

/** Ignores touches until the content has been visible for a moment, so a double tap cannot dismiss it unseen. */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactNode {
  const [seenKey, setSeenKey] = useState<string | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSeenKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  const isSeen = contentKey !== null && contentKey === seenKey;
  // A flattened view would reinsert its children whenever `pointerEvents` changes, which drops screen reader focus.
  return (
    <View collapsable={false} pointerEvents={isSeen ? "auto" : "box-only"}>
      {children}
    </View>
  );
}
