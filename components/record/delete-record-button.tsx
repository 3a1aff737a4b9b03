import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { closeScreen } from "@/components/ui/navigation";
import type { ManicureRecord } from "@/domain/record";
import { formatCount } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";
import { deleteRecord } from "@/services/delete-record";
import { showErrorToast, showToast } from "@/store/toast";

function getConfirmationMessage({ photos, fromIdeaId }: ManicureRecord): string {
  return [
    photos.length > 0 && `This also removes its ${formatCount(photos.length, "photo")} from Topcoat.`,
    fromIdeaId !== null && "Its idea goes back on your wishlist.",
    "You can’t undo this.",
  ]
    .filter(Boolean)
    .join(" ");
}

export function DeleteRecordButton({ record }: { record: ManicureRecord }): ReactNode {
  const adapters = useAdapters();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await adapters.dialogs.requestConfirmation({
      title: "Delete this manicure?",
      message: getConfirmationMessage(record),
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
      isDestructive: true,
    });
    if (isConfirmed) {
      // Closing first keeps the screen from showing its "deleted" state during the transition.
      closeScreen();
      await deleteRecord(adapters, record.id).then(
        () => showToast({ message: "Manicure deleted" }),
        (error: unknown) => showErrorToast(error, "Couldn’t delete the manicure. It’s still in your journal."),
      );
    }
  }

  return (
    <Button
      label="Delete manicure"
      icon="delete"
      variant="destructive"
      onPress={() => void confirmDeletion()}
      className="mt-3 bg-card"
    />
  );
}
