import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { Fade } from "@/components/ui/fade";
import { ToastHost } from "@/components/ui/toast-host";

/** The margin at the screen's edges, in points. Equal to the `px-4` class. */
export const SCREEN_MARGIN = 16;

export interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** The main action, which stays below the content. */
  footer?: ReactNode;
  /** Extends the content under the status bar, for a screen that starts with a photo. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** Returns the space that the end of a scroll view needs to clear the home indicator or the tab bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SCREEN_MARGIN;
}

/** The frame of every screen: background, safe area, header, footer and toast. The content does not scroll. */
export function Screen({ header, footer, isEdgeToEdge = false, children }: ScreenProps): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <View className="flex-1 bg-background">
      {/* Unlike the hook, the native view measures its own position, so an iOS sheet gets no top inset. */}
      <SafeAreaView edges={isEdgeToEdge ? [] : ["top"]} style={{ flex: 1 }}>
        {header}
        <View className="flex-1">{children}</View>
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}
        >
          <View
            className="flex-1 justify-end"
            pointerEvents="box-none"
            style={{ paddingBottom: footer ? 0 : bottomInset }}
          >
            <ToastHost />
          </View>
        </KeyboardAvoidingView>
      </SafeAreaView>
      {footer ? (
        <View className="gap-2 px-4 pt-1" style={{ paddingBottom: Math.max(bottomInset, SCREEN_MARGIN) }}>
          <Fade edge="bottom" className="-top-4 h-4" />
          {footer}
        </View>
      ) : null}
    </View>
  );
}
