import type { ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "@/components/ui/haptics";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";

interface SegmentedControlProps<Value extends string> {
  "aria-label": string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value | null;
  /** Also called when the selected option is pressed again. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  "aria-label": accessibleLabel,
  options,
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={accessibleLabel}
      className={mergeClassNames("flex-row rounded-xl border-continuous bg-fill", isLargeText && "flex-wrap")}
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={labels[option]}
          aria-checked={option === value}
          onPress={() => {
            playHaptic("selection");
            onChange(option);
          }}
          className="min-h-11 grow p-0.75"
        >
          <View
            className={mergeClassNames(
              "grow items-center justify-center rounded-[10px] border-continuous px-1.5 py-1",
              option === value && "bg-card shadow-sm dark:bg-border",
            )}
          >
            <Text variant="subhead" weight={option === value ? "semibold" : "medium"}>
              {labels[option]}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
