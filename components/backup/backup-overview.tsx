import type { ReactNode } from "react";
import { View } from "react-native";
import { formatBackupCounts } from "@/components/backup/format-counts";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { countJournalItems } from "@/db/backup";
import type { BackupCounts } from "@/domain/backup-format";
import { formatInstantAsDate } from "@/domain/calendar-date";
import type { BackupOperation } from "@/hooks/use-backup";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useSettings } from "@/hooks/use-settings";

interface BackupOverviewProps {
  /** The operation whose system picker is open. */
  pendingOperation: BackupOperation | undefined;
  onStart: (operation: BackupOperation) => void;
}

export function BackupOverview({ pendingOperation, onStart }: BackupOverviewProps): ReactNode {
  const counts = useDatabaseQuery(countJournalItems);
  const isJournalEmpty = counts.data !== undefined && counts.data.recordCount + counts.data.ideaCount === 0;

  return (
    <ScrollScreen
      header={<StackHeader title="Backup" />}
      footer={
        counts.data && (
          <>
            {!isJournalEmpty && (
              <Button
                label="Save a backup"
                icon="backup"
                isBusy={pendingOperation === "save"}
                onPress={() => onStart("save")}
              />
            )}
            <Button
              label="Restore from a backup"
              icon="restore"
              variant={isJournalEmpty ? "primary" : "secondary"}
              isBusy={pendingOperation === "restore"}
              onPress={() => onStart("restore")}
            />
          </>
        )
      }
    >
      <QueryContent query={counts}>
        {(data) => (
          <>
            <StatusCard counts={data} isJournalEmpty={isJournalEmpty} />
            <BackupFacts />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function getStatusTitle(lastBackupAt: string | null, isJournalEmpty: boolean): string {
  if (lastBackupAt !== null) {
    return formatInstantAsDate(lastBackupAt, "long");
  }
  return isJournalEmpty ? "Have a backup?" : "No backup yet";
}

function StatusCard({ counts, isJournalEmpty }: { counts: BackupCounts; isJournalEmpty: boolean }): ReactNode {
  const { lastBackupAt } = useSettings();
  return (
    <Card className="items-center gap-1 px-5 py-6">
      <View className="mb-2 size-14 items-center justify-center rounded-full bg-primary-tint">
        <Icon name={isJournalEmpty ? "restore" : "backup"} size={28} color="primary" />
      </View>
      {lastBackupAt !== null && (
        <Text variant="label" color="muted">
          Last backup
        </Text>
      )}
      <Text role="heading" variant="title" className="text-center">
        {getStatusTitle(lastBackupAt, isJournalEmpty)}
      </Text>
      <Text variant="subhead" color="muted" className="text-center">
        {isJournalEmpty
          ? "Your journal is empty. Choose a backup file to bring everything back."
          : `Keep your ${formatBackupCounts(counts)} in one file, in case you lose or change your phone.`}
      </Text>
    </Card>
  );
}

function BackupFacts(): ReactNode {
  return (
    <Section title="Good to know">
      <ListGroup>
        <ListRow
          icon="folder"
          title="You choose the folder"
          subtitle="The file goes wherever that folder is kept, even the cloud. Topcoat never sends it anywhere."
        />
        <ListRow icon="lock" title="The file isn’t encrypted" subtitle="Anyone who has it can see your journal." />
        <ListRow icon="clock" title="Never automatic" subtitle="Save a new backup now and then." />
        <ListRow
          icon="restore"
          title="Restoring only adds"
          subtitle="Nothing in your journal is replaced or deleted."
        />
      </ListGroup>
    </Section>
  );
}
