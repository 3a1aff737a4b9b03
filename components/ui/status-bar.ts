// In a native stack, iOS takes the status bar style from the top screen's `statusBarStyle` option and ignores the
// `StatusBar` component.

import { useNavigation } from "expo-router";
import { useLayoutEffect } from "react";
import { useUniwind } from "uniwind";

/** Returns the style whose content is legible on the theme's background. */
export function useThemeStatusBarStyle(): "light" | "dark" {
  return useUniwind().theme === "dark" ? "light" : "dark";
}

/** Gives the current screen light status bar content while `isEnabled`, whatever the theme. */
export function useLightStatusBar(isEnabled: boolean): void {
  const navigation = useNavigation();
  const themeStyle = useThemeStatusBarStyle();
  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: isEnabled ? "light" : themeStyle });
    return () => navigation.setOptions({ statusBarStyle: themeStyle });
  }, [navigation, isEnabled, themeStyle]);
}
