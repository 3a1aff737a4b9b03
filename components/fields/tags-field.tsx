import uniqBy from "lodash-es/uniqBy";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { NameSheet } from "@/components/fields/name-sheet";
import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { Section } from "@/components/ui/section";
import { listFrequentTagNames } from "@/db/editor-suggestions";
import { tagNamesSchema } from "@/domain/field-schemas";
import { getNameKey } from "@/domain/text";
import { useDatabaseQuery } from "@/hooks/use-database-query";

const SUGGESTED_TAG_COUNT = 6;

interface TagsFieldProps {
  tagNames: readonly string[];
  onChange: (tagNames: string[]) => void;
}

/** The most used and the selected tags as chips, with a sheet for all others. It only produces valid lists. */
export function TagsField({ tagNames, onChange }: TagsFieldProps): ReactNode {
  const frequentNames = useDatabaseQuery(listFrequentTagNames, SUGGESTED_TAG_COUNT).data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [error, setError] = useState<string>();
  const selectedKeys = new Set(tagNames.map(getNameKey));

  function addTags(names: readonly string[]): string | undefined {
    const result = tagNamesSchema.safeParse([...tagNames, ...names]);
    if (result.success) {
      onChange(result.data);
    }
    return result.error?.issues[0]?.message;
  }

  function removeTag(name: string): void {
    setError(undefined);
    onChange(tagNames.filter((other) => getNameKey(other) !== getNameKey(name)));
  }

  return (
    <Section title="Tags">
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {uniqBy([...frequentNames, ...tagNames], getNameKey).map((name) => {
          const isSelected = selectedKeys.has(getNameKey(name));
          const toggleTag = () => (isSelected ? removeTag(name) : setError(addTags([name])));
          return <Chip key={name} label={name} isSelected={isSelected} onPress={toggleTag} />;
        })}
        <Chip label="Add tag" icon="add" onPress={() => setIsSheetOpen(true)} />
      </View>
      <FieldError message={error} />
      {isSheetOpen && (
        <NameSheet
          table="tags"
          selectedNames={tagNames}
          onSelect={addTags}
          onDeselect={removeTag}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
