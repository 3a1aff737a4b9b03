import type { ReactNode, Ref } from "react";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Screen, SCREEN_MARGIN, type ScreenProps, useBottomPadding } from "@/components/ui/screen";

const CARD_GAP = 12;
/** Keeps a field's error or suggestions visible between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 88;

interface ScrollScreenProps extends ScreenProps {
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A `Screen` that stacks its children in a scroll view, which keeps the focused field above the keyboard. */
export function ScrollScreen({ scrollViewRef, children, ...screenProps }: ScrollScreenProps): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: CARD_GAP,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: screenProps.footer ? SCREEN_MARGIN * 1.5 : bottomPadding,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
