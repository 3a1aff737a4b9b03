import type { ReactNode, Ref } from "react";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Screen, SCREEN_MARGIN, type ScreenProps, useBottomPadding } from "@/components/ui/screen";

const CARD_GAP = 12;
/** Keeps a field's error or suggestions visible between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 88;

interface ScrollContentProps {
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  /** A footer already clears the home indicator. */
  isAboveFooter?: boolean;
  children: ReactNode;
}

/** Stacks its children in a scroll view, which keeps the focused field above the keyboard. */
export function ScrollContent({ scrollViewRef, isAboveFooter = false, children }: ScrollContentProps): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: isAboveFooter ? SCREEN_MARGIN * 1.5 : bottomPadding,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

type ScrollScreenProps = ScreenProps & Pick<ScrollContentProps, "scrollViewRef">;

/** A `Screen` with `ScrollContent`. */
export function ScrollScreen({ scrollViewRef, children, ...screenProps }: ScrollScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <ScrollContent scrollViewRef={scrollViewRef} isAboveFooter={Boolean(screenProps.footer)}>
        {children}
      </ScrollContent>
    </Screen>
  );
}
