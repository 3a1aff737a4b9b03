import type { ReactNode } from "react";
import { View } from "react-native";
import { ShadeSliders } from "@/components/fields/shade-sliders";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { playHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { Separator } from "@/components/ui/list-group";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { mergeClassNames, useIsLargeText, useThemeColor } from "@/components/ui/theme";
import { parseHexColor } from "@/domain/color";
import { COMMON_SHADES } from "@/domain/common-shades";

interface ShadePickerProps {
  /** The text of the hex field, as typed. `parseHexColor` gives the shade, or null while the text is incomplete. */
  hexText: string;
  onChange: (hexText: string) => void;
  /** Adds an eyedropper button. */
  onSample?: () => void;
  error?: string;
}

/** A card with three ways to choose a shade: hex entry, common polish shades and sliders. */
export function ShadePicker({ hexText, onChange, onSample, error }: ShadePickerProps): ReactNode {
  const hex = parseHexColor(hexText);
  const isLargeText = useIsLargeText();
  const blankColor = useThemeColor("fill");
  return (
    <Card>
      <View className="px-4 py-3">
        <View className={isLargeText ? "items-center gap-2" : "flex-row items-center gap-4"}>
          <NailSwatch fill={hex ?? blankColor} height={64} />
          <View className={isLargeText ? "w-full gap-1" : "min-w-0 flex-1 gap-1"}>
            <Text variant="footnote" color="muted" aria-hidden>
              Hex value
            </Text>
            <View className="flex-row items-center gap-2">
              <TextInput
                aria-label="Hex value"
                placeholder="#RRGGBB"
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="done"
                value={hexText}
                onChangeText={onChange}
                className={mergeClassNames(
                  "min-w-0 flex-1 rounded-xl border border-continuous bg-fill px-3 font-sans-medium",
                  error === undefined ? "border-fill" : "border-destructive",
                )}
              />
              {onSample && <IconButton icon="eyedropper" aria-label="Pick a shade from a photo" onPress={onSample} />}
            </View>
          </View>
        </View>
        <FieldError message={error} className="px-0" />
      </View>
      <Separator />
      <View role="radiogroup" aria-label="Common shades" className="flex-row flex-wrap p-2">
        {COMMON_SHADES.map((shade) => (
          <Pressable
            key={shade.hex}
            role="radio"
            aria-label={shade.name}
            aria-checked={shade.hex === hex}
            onPress={() => {
              playHaptic("selection");
              onChange(shade.hex);
            }}
            className={mergeClassNames(
              "h-12 w-[16.66%] items-center justify-center rounded-xl border-2 border-continuous",
              shade.hex === hex ? "border-primary bg-primary-tint" : "border-transparent",
            )}
          >
            <NailSwatch fill={shade.hex} height={36} />
          </Pressable>
        ))}
      </View>
      <Separator />
      <View className="px-4 pt-3 pb-1">
        <ShadeSliders hex={hex} onChange={onChange} />
      </View>
    </Card>
  );
}
