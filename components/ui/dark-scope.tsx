import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScopedTheme } from "uniwind";

/** Gives a screen the dark tokens and light status bar content, whatever the system's theme. */
export function DarkScope({ children }: { children: ReactNode }): ReactNode {
  // React Native applies the last mounted StatusBar, and restores the previous one when it unmounts.
  const isFocused = useIsFocused();
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ScopedTheme>
  );
}
