import { NavigationBar } from "expo-navigation-bar";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScopedTheme } from "uniwind";

/** Gives a screen the dark tokens and light system bar content, whatever the system's theme. */
export function DarkScope({ children }: { children: ReactNode }): ReactNode {
  // The last mounted bar component applies, and the previous one is restored when it unmounts.
  const isFocused = useIsFocused();
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      {isFocused && <NavigationBar style="light" />}
      {children}
    </ScopedTheme>
  );
}
