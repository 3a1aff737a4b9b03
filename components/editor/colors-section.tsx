import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ColorMenu } from "@/components/editor/color-menu";
import { useColorActions } from "@/components/editor/use-color-actions";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useIsCompact } from "@/components/ui/theme";
import { getPolishName, type PolishColor } from "@/domain/color";

interface ColorsSectionProps {
  colors: readonly PolishColor[];
  hasPhotos: boolean;
  error: string | undefined;
}

export function ColorsSection({ colors, hasPhotos, error }: ColorsSectionProps): ReactNode {
  const { openColorForm, sampleColor } = useColorActions();
  const isCompact = useIsCompact();
  const [menuColorId, setMenuColorId] = useState<string | null>(null);
  const menuColor = colors.find((color) => color.id === menuColorId);
  const addAction = { label: "Add", "aria-label": "Add a color", onPress: () => openColorForm() };

  return (
    <Section title="Colors" action={colors.length > 0 ? addAction : undefined}>
      <FieldError message={error} className="pt-0 pb-2" />
      <ListGroup>
        {colors.map((color) => {
          const name = getPolishName(color);
          const showsHex = name !== color.hex && !isCompact;
          return (
            <View key={color.id} className="flex-row items-center pr-1">
              <View className="-mr-2 flex-1">
                <ListRow
                  leading={<NailSwatch fill={color.hex} />}
                  title={name}
                  titleWeight="semibold"
                  subtitle={getSubtitle(color)}
                  trailing={
                    showsHex ? (
                      <Text variant="footnote" color="muted">
                        {color.hex}
                      </Text>
                    ) : null
                  }
                  onPress={() => openColorForm({ colorId: color.id })}
                />
              </View>
              <IconButton
                icon="more"
                variant="plain"
                color="muted"
                aria-label={`Options for ${name}`}
                onPress={() => setMenuColorId(color.id)}
              />
            </View>
          );
        })}
        {colors.length === 0 && (
          <ListRow icon="add" title="Add a color" color="primary" trailing={null} onPress={addAction.onPress} />
        )}
        {hasPhotos && (
          <ListRow
            icon="eyedropper"
            title="Pick a shade from a photo"
            color="primary"
            trailing={null}
            onPress={() => sampleColor()}
          />
        )}
      </ListGroup>
      {menuColor && <ColorMenu color={menuColor} colors={colors} onClose={() => setMenuColorId(null)} />}
    </Section>
  );
}

function getSubtitle({ brand, code }: PolishColor): string | undefined {
  if (code === "") {
    return brand === "" ? "Add brand and code" : undefined;
  }
  return brand;
}
