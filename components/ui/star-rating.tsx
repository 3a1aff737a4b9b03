import noop from "lodash-es/noop";
import type { ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "@/components/ui/haptics";
import { Pressable } from "@/components/ui/pressable";
import { Stars } from "@/components/ui/stars";
import { type Rating, RATING_VALUES } from "@/domain/record";
import { formatCount } from "@/domain/text";

const MIN_TARGET_SIZE = 44;
const STAR_PADDING = 4;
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
  const targetSize = Math.max(MIN_TARGET_SIZE, starSize + 2 * STAR_PADDING);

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
      // Without a handler, a VoiceOver double tap presses the star at the center.
      onAccessibilityTap={noop}
      className="flex-row"
    >
      {RATING_VALUES.map((rating) => (
        <Pressable
          key={rating}
          aria-label={`${label}: ${formatCount(rating, "star")}`}
          importantForAccessibility="no"
          onPress={() => changeRating(rating === value ? null : rating)}
          feedback="highlight"
          className="rounded-full"
          style={{ width: targetSize, height: targetSize }}
        />
      ))}
      <View className="pointer-events-none absolute inset-0 justify-center">
        <Stars filledCount={filledCount} size={starSize} spacing={targetSize} hasOutline />
      </View>
    </View>
  );
}
