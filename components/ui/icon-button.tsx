import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Pressable, type PressableProps } from "@/components/ui/pressable";
import { type ColorToken, mergeClassNames } from "@/components/ui/theme";

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  secondary: { className: "bg-fill", color: "primary" },
  /** For use on top of a photo. */
  overlay: { className: "rounded-full bg-scrim/55", color: "on-scrim" },
  plain: { className: "", color: "primary" },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

export function IconButton({ icon, variant = "secondary", color, className, ...props }: IconButtonProps): ReactNode {
  return (
    <Pressable
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-2xl border-continuous",
        VARIANTS[variant].className,
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={24} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
