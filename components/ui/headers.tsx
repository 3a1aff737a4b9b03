import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { closeScreen } from "@/components/ui/navigation";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";

/** Headers do not scroll, so their text grows less than the content, as in the system's navigation bars. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderProps {
  title: string;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
}

/** The header of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a pushed screen, with a Back button. */
export function StackHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      <IconButton icon="chevron-left" aria-label="Back" onPress={closeScreen} />
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface HeaderAction {
  label: string;
  onPress: () => void;
}

interface ModalHeaderProps {
  title: string;
  cancelAction?: HeaderAction;
  confirmAction?: HeaderAction;
}

/** The header of a modal screen or a sheet. */
export function ModalHeader({ title, cancelAction, confirmAction }: ModalHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-1.5">
      <View className="min-w-19 flex-1 items-start">{cancelAction && <HeaderButton {...cancelAction} />}</View>
      <Text
        role="heading"
        weight="semibold"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="shrink text-center"
      >
        {title}
      </Text>
      <View className="min-w-19 flex-1 items-end">
        {confirmAction && <HeaderButton {...confirmAction} weight="semibold" />}
      </View>
    </View>
  );
}

function HeaderButton({ label, onPress, weight }: HeaderAction & { weight?: "semibold" }): ReactNode {
  return (
    <Pressable aria-label={label} onPress={() => onPress()} className="min-h-11 min-w-11 items-end justify-center">
      <Text color="primary" weight={weight} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
