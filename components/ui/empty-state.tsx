import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Text } from "@/components/ui/text";

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  /** The action buttons. */
  children?: ReactNode;
}

/** Centers itself in the free space of a scroll view, which it needs at large text sizes. The parent sets the margin. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 py-8">
      {illustration}
      {icon && (
        <View className="mb-3 size-20 items-center justify-center rounded-full bg-primary-tint">
          <Icon name={icon} size={36} color="primary" />
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="callout" color="muted" className="max-w-76 text-center">
        {message}
      </Text>
      {children && <View className="mt-4 w-full max-w-72 gap-2.5">{children}</View>}
    </View>
  );
}
