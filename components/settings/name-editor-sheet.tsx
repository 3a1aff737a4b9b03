import { type ReactNode, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { DISCARD_CONFIRMATION } from "@/components/settings/name-confirmations";
import { NameForm } from "@/components/settings/name-form";
import { NAME_LABELS } from "@/components/settings/name-labels";
import { NameList } from "@/components/settings/name-list";
import { useNameActions } from "@/components/settings/use-name-actions";
import { FieldError } from "@/components/ui/field-error";
import { Sheet } from "@/components/ui/sheet";
import { useThemeColor } from "@/components/ui/theme";
import type { NameTable } from "@/db/names";
import type { NameUsage } from "@/domain/name-usage";
import { collapseWhitespace } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";

interface NameEditorSheetProps {
  table: NameTable;
  usage: NameUsage;
  otherUsages: readonly NameUsage[];
  onClose: () => void;
}

/** Mount it to open it. Both steps share one sheet, because iOS cannot present a modal while it dismisses another. */
export function NameEditorSheet({ table, usage, otherUsages, onClose }: NameEditorSheetProps): ReactNode {
  const { dialogs } = useAdapters();
  const { noun } = NAME_LABELS[table];
  const indicatorColor = useThemeColor("primary");
  const actions = useNameActions(table, usage, onClose);
  const [text, setText] = useState(usage.name);
  const [step, setStep] = useState<"form" | "merge-target">("form");
  const hasChanges = collapseWhitespace(text) !== usage.name;

  function changeStep(newStep: typeof step): void {
    actions.clearError();
    setStep(newStep);
  }

  async function cancelStep(): Promise<void> {
    // Closing during a commit would hide its failure.
    if (actions.pendingAction !== null) {
      return;
    }
    if (step === "merge-target") {
      changeStep("form");
    } else if (!hasChanges || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={step === "form" ? `Edit ${noun}` : "Merge into"}
      closeLabel="Cancel"
      height={step === "form" ? "content" : "full"}
      onClose={() => void cancelStep()}
    >
      {step === "form" ? (
        <NameForm
          table={table}
          usage={usage}
          otherUsages={otherUsages}
          text={text}
          hasChanges={hasChanges}
          actions={actions}
          onChangeText={(newText) => {
            actions.clearError();
            setText(newText);
          }}
          onChooseMergeTarget={() => changeStep("merge-target")}
        />
      ) : (
        <View className="flex-1 gap-3">
          {actions.pendingAction !== null && <ActivityIndicator aria-label="Merging" color={indicatorColor} />}
          <FieldError message={actions.errorMessage} />
          <NameList
            table={table}
            usages={otherUsages}
            hint={`Choose the ${noun} to keep in place of “${usage.name}”.`}
            onPress={(target) => void actions.confirmMerge(target)}
          />
        </View>
      )}
    </Sheet>
  );
}
