import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { hideToast, type Toast, useToastStore } from "@/store/toast";

const CONFIRMATION_DURATION_MS = 3000;
/** An error or an action needs more time to read or reach. */
const EXTENDED_DURATION_MS = 7000;

/** Each screen has its own host, because a native modal covers a host in the root layout. */
export function ToastHost(): ReactNode {
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));
  return toast && <ToastBanner toast={toast} />;
}

function ToastBanner({ toast }: { toast: Toast }): ReactNode {
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      hideToast,
      toast.isError || toast.action ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <Animated.View entering={FadeInDown.duration(180)}>
      <View className="mx-4 mb-3 min-h-13 flex-row items-center gap-2.5 rounded-2xl border-continuous bg-foreground px-4 shadow-lg">
        <Icon name={isError ? "warning" : "check-circle"} size={20} color="background" />
        <Text role="alert" variant="subhead" weight="medium" color="background" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Pressable
            aria-label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            className="min-h-11 min-w-11 items-center justify-center"
          >
            <Text variant="subhead" weight="semibold" color="background" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
