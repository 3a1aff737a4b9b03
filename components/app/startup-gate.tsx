import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { FailureView } from "@/components/app/failure-view";
import { getUserMessage } from "@/domain/errors";
import { useStartup } from "@/hooks/use-startup";

const FONTS = { Fraunces_600SemiBold, Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the database and the settings are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const startup = useStartup();
  const isLoading = startup.status === "loading" || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (startup.status === "failed") {
    return (
      <FailureView
        title="Your journal didn’t open"
        message={getUserMessage(startup.error, "Nothing was changed. Try again, or restart your phone.")}
        onRetry={startup.retry}
      />
    );
  }
  return children;
}
