import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalHeader } from "@/components/ui/headers";
import { Pressable } from "@/components/ui/pressable";
import { useBottomPadding } from "@/components/ui/screen";

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** "Done" suits a sheet whose changes apply at once. */
  closeLabel?: "Done" | "Cancel";
  /** "full" gives a list a fixed height to scroll in. */
  height?: "content" | "full";
  /** Mounted only while the sheet is visible. Content that can overflow brings its own scroll view. */
  children: ReactNode;
}

/** A bottom sheet that stays above the keyboard. It covers toasts, so show an error inside it. */
export function Sheet({
  isVisible,
  title,
  onClose,
  closeLabel = "Done",
  height = "content",
  children,
}: SheetProps): ReactNode {
  // A tap on a reminder can open another screen while the sheet is open.
  const isFocused = useIsFocused();
  const topInset = useSafeAreaInsets().top;
  const bottomPadding = useBottomPadding();
  const closeAction = { label: closeLabel, onPress: onClose };
  const flexStyle = height === "full" ? { flex: 1 } : { flexShrink: 1 };
  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-label="Dismiss" onPress={onClose} className="absolute inset-0 bg-scrim/50 active:scale-100" />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1, marginTop: topInset + 8 }}>
        {/* Fills the height, because the animation keeps its first target position when the content grows meanwhile. */}
        <Animated.View
          entering={SlideInDown.duration(240)}
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: "flex-end" }}
        >
          <View
            className="rounded-t-3xl border-continuous bg-background dark:border-t dark:border-border"
            style={[flexStyle, { paddingBottom: bottomPadding }]}
          >
            <ModalHeader
              title={title}
              cancelAction={closeLabel === "Cancel" ? closeAction : undefined}
              confirmAction={closeLabel === "Done" ? closeAction : undefined}
            />
            <View className="gap-3 px-4" style={flexStyle}>
              {children}
            </View>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
