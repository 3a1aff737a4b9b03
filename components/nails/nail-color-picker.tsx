import type { ReactNode } from "react";
import { View } from "react-native";
import { useColorActions } from "@/components/editor/use-color-actions";
import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsCompact, useIsLargeText } from "@/components/ui/theme";
import { getPolishName } from "@/domain/color";
import type { NailEntry } from "@/domain/nail";
import type { RecordFields } from "@/domain/record";
import { dismissUndo } from "@/hooks/use-nail-editing";

const SWATCH_HEIGHT = 46;

interface NailColorPickerProps {
  nail: NailEntry;
  fields: Pick<RecordFields, "colors" | "photos" | "shape">;
  onChange: (colorId: string | null) => void;
}

/** The record's colors, "No color", and the ways to add a color for `nail`. */
export function NailColorPicker({
  nail,
  fields: { colors, photos, shape },
  onChange,
}: NailColorPickerProps): ReactNode {
  const { openColorForm, sampleColor } = useColorActions();

  function selectColor(colorId: string | null): void {
    playHaptic("selection");
    onChange(colorId);
  }

  function addColor(openScreen: typeof openColorForm | typeof sampleColor): void {
    dismissUndo();
    openScreen({ nail: { hand: nail.hand, finger: nail.finger } });
  }

  return (
    <View className="gap-1">
      {colors.length === 0 && (
        <Text variant="subhead" color="muted" className="text-center">
          No colors yet. Add the one on this nail.
        </Text>
      )}
      <View className={mergeClassNames("flex-row flex-wrap", colors.length === 0 && "justify-center")}>
        {colors.map((color) => (
          <Tile
            key={color.id}
            label={getPolishName(color)}
            isSelected={color.id === nail.colorId}
            onPress={() => selectColor(color.id)}
          >
            <NailSwatch fill={color.hex} shape={shape} height={SWATCH_HEIGHT} />
          </Tile>
        ))}
        {colors.length > 0 && (
          <Tile label="No color" isSelected={nail.colorId === null} onPress={() => selectColor(null)}>
            <View className="size-11 items-center justify-center rounded-full border border-dashed border-muted">
              <Icon name="close" size={18} color="muted" />
            </View>
          </Tile>
        )}
        <Tile label="New color" onPress={() => addColor(openColorForm)}>
          <ActionIcon name="add" />
        </Tile>
        {photos.length > 0 && (
          <Tile label="From photo" onPress={() => addColor(sampleColor)}>
            <ActionIcon name="eyedropper" />
          </Tile>
        )}
      </View>
    </View>
  );
}

interface TileProps {
  label: string;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ label, isSelected, onPress, children }: TileProps): ReactNode {
  const isLargeText = useIsLargeText();
  const regularWidthClassName = useIsCompact() ? "w-[33.33%]" : "w-1/4";
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        "items-center gap-1 rounded-xl border-continuous px-0.5 py-2",
        isLargeText ? "w-1/2" : regularWidthClassName,
        isSelected && "bg-primary-tint",
      )}
    >
      <View className="justify-center" style={{ height: SWATCH_HEIGHT }}>
        {children}
      </View>
      <Text
        variant="footnote"
        weight={isSelected ? "semibold" : undefined}
        color={isSelected === false ? "muted" : "primary"}
        numberOfLines={3}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

function ActionIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View className="size-11 items-center justify-center rounded-2xl border-continuous bg-fill">
      <Icon name={name} color="primary" />
    </View>
  );
}
