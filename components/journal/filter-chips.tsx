import { router } from "expo-router";
import xor from "lodash-es/xor";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/ui/chip";
import type { JournalTag } from "@/db/journal";
import type { JournalFilter } from "@/domain/journal-filter";
import { SEASON_LABELS, SEASONS } from "@/domain/season";

interface FilterChipsProps {
  filter: JournalFilter;
  tags: readonly JournalTag[];
  onChange: (changes: JournalFilter) => void;
}

export function FilterChips({ filter, tags, onChange }: FilterChipsProps): ReactNode {
  const { isFavorite = false, seasons = [], tagIds = [] } = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip
        label="Favorites"
        icon="heart-filled"
        isSelected={isFavorite}
        onPress={() => onChange({ isFavorite: !isFavorite })}
      />
      <Chip label="Color" icon="palette" aria-label="Find by color" onPress={() => router.navigate("/find-by-color")} />
      {SEASONS.map((season) => (
        <Chip
          key={season}
          label={SEASON_LABELS[season]}
          isSelected={seasons.includes(season)}
          onPress={() => onChange({ seasons: xor(seasons, [season]) })}
        />
      ))}
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          icon="tag"
          isSelected={tagIds.includes(tag.id)}
          onPress={() => onChange({ tagIds: xor(tagIds, [tag.id]) })}
        />
      ))}
    </ScrollView>
  );
}
