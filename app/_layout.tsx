import "@/globals.css";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { RootStack } from "@/components/app/root-stack";
import { StartupGate } from "@/components/app/startup-gate";
import { ReminderListener } from "@/components/import/reminder-listener";

export { CrashScreen as ErrorBoundary } from "@/components/app/crash-screen";

/** A screen that a link or a notification opens has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      {/* For a start-up failure, which has no navigator to set the style. */}
      <StatusBar style="auto" />
      <KeyboardProvider>
        <StartupGate>
          <RootStack />
          <ReminderListener />
        </StartupGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
