import { NavigationBar } from "expo-navigation-bar";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { ScopedTheme } from "uniwind";

/** Gives a full-screen route the dark tokens and light Android navigation buttons, whatever the system's theme. */
export function DarkScope({ children }: { children: ReactNode }): ReactNode {
  // The last mounted `NavigationBar` applies, and the previous one is restored when it unmounts.
  const isFocused = useIsFocused();
  return (
    <ScopedTheme theme="dark">
      {isFocused && <NavigationBar style="light" />}
      {children}
    </ScopedTheme>
  );
}
