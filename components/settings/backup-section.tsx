import { router } from "expo-router";
import type { ReactNode } from "react";
import { RowIcon } from "@/components/settings/row-icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { formatInstantAsDate } from "@/domain/calendar-date";
import { useSettings } from "@/hooks/use-settings";

function openBackup(): void {
  router.navigate("/settings/backup");
}

export function BackupSection(): ReactNode {
  const { lastBackupAt } = useSettings();
  const backupDate = lastBackupAt && formatInstantAsDate(lastBackupAt, "medium");
  return (
    <Section title="Backup">
      <ListGroup>
        <ListRow
          title="Save a backup"
          subtitle={backupDate ? `Last saved ${backupDate}` : "No backup yet"}
          leading={<RowIcon name="backup" />}
          onPress={openBackup}
        />
        <ListRow title="Restore from a backup" leading={<RowIcon name="restore" />} onPress={openBackup} />
      </ListGroup>
    </Section>
  );
}
