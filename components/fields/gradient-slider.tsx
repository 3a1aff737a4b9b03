import clamp from "lodash-es/clamp";
import noop from "lodash-es/noop";
import { type ReactNode, useId, useState } from "react";
import { View } from "react-native";
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { Text } from "@/components/ui/text";

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 16;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const ADJUST_STEP = 0.05;

interface GradientSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** The track's evenly spaced gradient stops. */
  trackColors: readonly string[];
  thumbColor: string;
  onChange: (value: number) => void;
}

export function GradientSlider({ label, value, trackColors, thumbColor, onChange }: GradientSliderProps): ReactNode {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);

  const moveThumb = ({ x }: { x: number }): void => onChange(clamp((x - THUMB_SIZE / 2) / travel, 0, 1));
  // Only a horizontal drag activates the slider, so that a vertical one scrolls the form.
  const pan = usePanGesture({ runOnJS: true, activeOffsetX: [-4, 4], failOffsetY: [-12, 12], onUpdate: moveThumb });
  const tap = useTapGesture({ runOnJS: true, onActivate: moveThumb });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View>
      <Text variant="footnote" color="muted" aria-hidden className="-mb-1.5">
        {label}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(value * 100)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(clamp(value + (nativeEvent.actionName === "increment" ? ADJUST_STEP : -ADJUST_STEP), 0, 1))
          }
          // Without a handler, a VoiceOver double tap moves the thumb to the center.
          onAccessibilityTap={noop}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 justify-center"
        >
          <View className="overflow-hidden rounded-full border border-border">
            <Svg width="100%" height={TRACK_HEIGHT} aria-hidden>
              <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                  {trackColors.map((color, index) => (
                    <Stop key={index} offset={index / (trackColors.length - 1)} stopColor={color} />
                  ))}
                </LinearGradient>
              </Defs>
              <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
          </View>
          <View
            className="absolute rounded-full border-3 border-on-scrim shadow-md"
            style={{ width: THUMB_SIZE, height: THUMB_SIZE, left: value * travel, backgroundColor: thumbColor }}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
