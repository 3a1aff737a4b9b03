import type { ReactNode } from "react";
import { View } from "react-native";
import { SuggestionRow } from "@/components/editor/suggestion-row";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { getPolishKey, getPolishName, type Polish } from "@/domain/color";

interface PolishSuggestionsProps {
  polishes: readonly Polish[];
  /** Starts each button's screen reader label. */
  verb: "Add" | "Use";
  onPress: (polish: Polish) => void;
}

export function PolishSuggestions({ polishes, verb, onPress }: PolishSuggestionsProps): ReactNode {
  return (
    <SuggestionRow>
      {polishes.map(({ brand, code, hex }) => {
        const polish = { brand, code, hex };
        const name = getPolishName(polish);
        const subtitle = code === "" ? "" : brand;
        return (
          <Pressable
            key={getPolishKey(polish)}
            aria-label={[verb, subtitle, name].filter(Boolean).join(" ")}
            onPress={() => onPress(polish)}
            className="my-1 min-h-14 max-w-64 flex-row items-center gap-2.5 rounded-2xl border-continuous bg-card py-2 pr-4 pl-3"
          >
            <NailSwatch fill={hex} />
            <View className="shrink">
              <Text variant="subhead" weight="semibold" numberOfLines={1}>
                {name}
              </Text>
              {subtitle !== "" && (
                <Text variant="footnote" color="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </SuggestionRow>
  );
}
