import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ListGroupItem } from "@/components/ui/list-group-item";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

interface Option {
  key: string;
  title: string;
  subtitle?: string;
  isSelected: boolean;
}

interface OptionListProps {
  options: readonly Option[];
  optionRole: "radio" | "checkbox";
  /** Shown instead of an empty list. */
  emptyMessage?: string;
  onPress: (key: string) => void;
}

/** A scrolling card of choices for a full-height sheet with a search field. */
export function OptionList({ options, optionRole, emptyMessage, onPress }: OptionListProps): ReactNode {
  if (options.length === 0) {
    return (
      <Text variant="callout" color="muted" className="px-4 py-6 text-center">
        {emptyMessage}
      </Text>
    );
  }
  return (
    <FlatList
      data={options}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={options.length}>
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            role={optionRole}
            aria-checked={item.isSelected}
            trailing={item.isSelected ? <Icon name="check" color="primary" /> : null}
            onPress={() => onPress(item.key)}
          />
        </ListGroupItem>
      )}
    />
  );
}
