import type { ReactNode } from "react";
import { NameField } from "@/components/editor/name-field";
import { listTechnicians } from "@/db/editor-suggestions";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { setDraftFields } from "@/store/record-draft";

export function TechnicianField({ technician, error }: { technician: string; error: string | undefined }): ReactNode {
  const technicians = useDatabaseQuery(listTechnicians).data;
  return (
    <NameField
      label="Technician"
      placeholder="Who did your nails?"
      value={technician}
      knownNames={technicians ?? []}
      error={error}
      onChange={(name) => setDraftFields({ technician: name })}
    />
  );
}
