import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { NAME_LABELS } from "@/components/settings/name-labels";
import type { NameActions } from "@/components/settings/use-name-actions";
import { Button } from "@/components/ui/button";
import { Footnote } from "@/components/ui/footnote";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { NameTable } from "@/db/names";
import { formatUsage, type NameUsage } from "@/domain/name-usage";
import { getNameKey } from "@/domain/text";

interface NameFormProps {
  table: NameTable;
  usage: NameUsage;
  otherUsages: readonly NameUsage[];
  text: string;
  hasChanges: boolean;
  actions: NameActions;
  onChangeText: (text: string) => void;
  onChooseMergeTarget: () => void;
}

export function NameForm({
  table,
  usage,
  otherUsages,
  text,
  hasChanges,
  actions,
  onChangeText,
  onChooseMergeTarget,
}: NameFormProps): ReactNode {
  const { noun } = NAME_LABELS[table];
  const usageText = formatUsage(usage);
  const typedKey = getNameKey(text);
  const collision = otherUsages.find(({ key }) => key === typedKey);

  function submitText(): void {
    if (hasChanges) {
      void (collision ? actions.confirmMerge(collision) : actions.submitRename(text));
    }
  }

  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
      <View>
        <TextField
          label="Name"
          value={text}
          error={actions.errorMessage}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={onChangeText}
          onSubmitEditing={submitText}
        />
        <Footnote>
          {usageText === null ? `Nothing uses this ${noun} yet.` : `A new name applies to ${usageText}.`}
        </Footnote>
      </View>
      {collision && (
        <View className="flex-row items-center gap-3 rounded-2xl border-continuous bg-primary-tint p-4">
          <Icon name="merge" color="primary" />
          <Text role="alert" aria-live="polite" variant="subhead" className="flex-1">
            You already have “{collision.name}”. Merge the two, or choose another name.
          </Text>
        </View>
      )}
      <Button
        label={collision ? "Merge" : "Rename"}
        isDisabled={!hasChanges}
        isBusy={actions.pendingAction !== null}
        onPress={submitText}
      />
      <ListGroup>
        {otherUsages.length > 0 && (
          <ListRow title={`Merge into another ${noun}`} icon="merge" onPress={onChooseMergeTarget} />
        )}
        <ListRow
          title={`Delete ${noun}`}
          icon="delete"
          color="destructive"
          trailing={null}
          onPress={() => void actions.confirmDeletion()}
        />
      </ListGroup>
    </ScrollView>
  );
}
