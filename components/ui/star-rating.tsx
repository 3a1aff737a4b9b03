import type { ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "@/components/ui/haptics";
import { Pressable } from "@/components/ui/pressable";
import { Stars } from "@/components/ui/stars";
import { type Rating, RATING_VALUES } from "@/domain/record";
import { formatCount } from "@/domain/text";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface StarRatingProps {
  /** Names the control, such as "Wear". */
  label: string;
  value: Rating | null;
  onChange: (rating: Rating | null) => void;
  starSize?: number;
}

/** Pressing the current star clears the rating. Screen readers present the row as one adjustable control. */
export function StarRating({ label, value, onChange, starSize = 28 }: StarRatingProps): ReactNode {
  const filledCount = value ?? 0;

  function changeRating(rating: Rating | null): void {
    playHaptic("selection");
    onChange(rating);
  }

  function adjustRating(step: number): void {
    const count = Math.min(filledCount + step, RATING_VALUES.length);
    changeRating(RATING_VALUES[count - 1] ?? null);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`${label} rating`}
      aria-valuemin={0}
      aria-valuemax={RATING_VALUES.length}
      aria-valuenow={filledCount}
      aria-valuetext={value === null ? "Not rated" : formatCount(value, "star")}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => adjustRating(nativeEvent.actionName === "increment" ? 1 : -1)}
      className="flex-row"
    >
      {RATING_VALUES.map((rating) => (
        <Pressable
          key={rating}
          aria-label={`${label}: ${formatCount(rating, "star")}`}
          importantForAccessibility="no"
          onPress={() => changeRating(rating === value ? null : rating)}
          className="min-h-11 min-w-11 items-center justify-center p-1 active:scale-90"
        >
          <Stars filledCount={rating <= filledCount ? 1 : 0} totalCount={1} size={starSize} hasOutline />
        </Pressable>
      ))}
    </View>
  );
}
