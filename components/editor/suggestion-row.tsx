import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** One sideways-scrolling line below a field, which fits between the field and the keyboard. */
export function SuggestionRow({ children }: { children: readonly ReactNode[] }): ReactNode {
  if (children.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 mt-1 -mb-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
