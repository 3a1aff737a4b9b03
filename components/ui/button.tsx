import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Pressable } from "@/components/ui/pressable";
import { Text, type TextColor } from "@/components/ui/text";
import { mergeClassNames, useIsCompact, useThemeColor } from "@/components/ui/theme";

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  secondary: { className: "bg-fill", color: "foreground" },
  destructive: { className: "bg-fill", color: "destructive" },
  plain: { className: "", color: "primary" },
} satisfies Record<string, { className: string; color: TextColor }>;

const DISABLED_APPEARANCE = { className: "bg-fill", color: "muted" } as const;

const SIZES = {
  large: { className: "min-h-13 rounded-2xl px-4", textVariant: "body" },
  small: { className: "min-h-11 min-w-11 rounded-xl px-3", textVariant: "subhead" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Omitted in a compact layout, where it would make the label wrap. */
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  "aria-label"?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isDisabled = false,
  isBusy = false,
  "aria-label": accessibleLabel,
  className,
}: ButtonProps): ReactNode {
  const { color, className: surfaceClassName } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const visibleIcon = useIsCompact() ? undefined : icon;
  const indicatorColor = useThemeColor(color);
  return (
    <Pressable
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames(
        "flex-row items-center justify-center gap-2 border-continuous py-2",
        surfaceClassName,
        SIZES[size].className,
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={indicatorColor} />
      ) : (
        visibleIcon && <Icon name={visibleIcon} size={20} color={color} />
      )}
      <Text variant={SIZES[size].textVariant} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
