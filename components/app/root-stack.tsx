import { NavigationBar } from "expo-navigation-bar";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useUniwind } from "uniwind";
import { useThemeStatusBarStyle } from "@/components/ui/status-bar";
import { useThemeColor } from "@/components/ui/theme";

/** A route's group directory decides how it is presented. */
function getPresentation(routeName: string): "modal" | "fullScreenModal" | undefined {
  if (routeName.startsWith("(modal)")) {
    return "modal";
  }
  return routeName.startsWith("(full-screen)") ? "fullScreenModal" : undefined;
}

export function RootStack(): ReactNode {
  const baseTheme = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme;
  const background = useThemeColor("background");
  const primary = useThemeColor("primary");
  const themeStatusBarStyle = useThemeStatusBarStyle();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary } }}>
      <NavigationBar style="auto" />
      <Stack
        screenOptions={({ route }) => {
          const presentation = getPresentation(route.name);
          // Every full-screen route is dark in both themes.
          const statusBarStyle = presentation === "fullScreenModal" ? "light" : themeStatusBarStyle;
          return { headerShown: false, presentation, statusBarStyle };
        }}
      />
    </ThemeProvider>
  );
}
