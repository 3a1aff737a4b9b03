import { useState } from "react";
import { buildDeleteConfirmation, buildMergeConfirmation } from "@/components/settings/name-confirmations";
import { playHaptic } from "@/components/ui/haptics";
import type { NameTable } from "@/db/names";
import { getUserMessage } from "@/domain/errors";
import type { NameUsage } from "@/domain/name-usage";
import { collapseWhitespace } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";
import { deleteName, mergeNames, updateName } from "@/services/edit-names";
import { showToast } from "@/store/toast";

type NameAction = "rename" | "merge" | "delete";

export interface NameActions {
  pendingAction: NameAction | null;
  errorMessage: string | undefined;
  clearError: () => void;
  submitRename: (text: string) => Promise<void>;
  confirmMerge: (target: NameUsage) => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

/** The actions on the salon or tag `usage`. Each calls `onSuccess` after its commit, or sets `errorMessage`. */
export function useNameActions(table: NameTable, usage: NameUsage, onSuccess: () => void): NameActions {
  const adapters = useAdapters();
  const [pendingAction, setPendingAction] = useState<NameAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(action: NameAction, commit: () => Promise<void>, successMessage: string): Promise<void> {
    if (pendingAction !== null) {
      return;
    }
    setPendingAction(action);
    setErrorMessage(undefined);
    await commit().then(
      () => {
        playHaptic("success");
        showToast({ message: successMessage });
        onSuccess();
      },
      (error: unknown) => {
        setPendingAction(null);
        setErrorMessage(getUserMessage(error, `Couldn’t ${action} it. Nothing was changed, so give it another try.`));
      },
    );
  }

  function submitRename(text: string): Promise<void> {
    return runAction(
      "rename",
      () => updateName(adapters, table, usage.id, text),
      `Renamed to “${collapseWhitespace(text)}”`,
    );
  }

  async function confirmMerge(target: NameUsage): Promise<void> {
    if (await adapters.dialogs.requestConfirmation(buildMergeConfirmation(usage, target))) {
      const ids = { sourceId: usage.id, targetId: target.id };
      await runAction("merge", () => mergeNames(adapters, table, ids), `Merged into “${target.name}”`);
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (await adapters.dialogs.requestConfirmation(buildDeleteConfirmation(table, usage))) {
      await runAction("delete", () => deleteName(adapters, table, usage.id), `Deleted “${usage.name}”`);
    }
  }

  return {
    pendingAction,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    submitRename,
    confirmMerge,
    confirmDeletion,
  };
}
