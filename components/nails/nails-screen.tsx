import type { ReactNode } from "react";
import { NailEditor } from "@/components/nails/nail-editor";
import { EmptyState } from "@/components/ui/empty-state";
import { ModalHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useRecordDraftStore } from "@/store/record-draft";

/** The Per-Nail Sheet. It has no draft when a link opens it without the Record Editor. */
export function NailsScreen(): ReactNode {
  const fields = useRecordDraftStore((state) => state.draft?.fields);
  return (
    <ScrollScreen header={<ModalHeader title="Nails" confirmAction={{ label: "Done", onPress: closeScreen }} />}>
      {fields === undefined ? (
        <EmptyState icon="hand" title="No manicure is open" message="Add or edit a manicure, then tap Nails." />
      ) : (
        <NailEditor fields={fields} />
      )}
    </ScrollScreen>
  );
}
