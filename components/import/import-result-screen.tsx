import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { EmptyState } from "@/components/ui/empty-state";
import { playHaptic } from "@/components/ui/haptics";
import { ModalHeader } from "@/components/ui/headers";
import type { IconName } from "@/components/ui/icon-names";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { closeScreen } from "@/components/ui/navigation";
import { OpenSettingsButton } from "@/components/ui/open-settings-button";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { formatInstantAsDate } from "@/domain/calendar-date";
import { LowDiskSpaceError } from "@/domain/errors";
import { countAssets } from "@/domain/import-plan";
import { formatCount } from "@/domain/text";
import { useImportReminder } from "@/hooks/use-import-reminder";
import type { ImportJob } from "@/services/import-photos";

export function ImportResultScreen({ job, onResume }: { job: ImportJob; onResume: () => void }): ReactNode {
  const { permission, requestPermission } = useImportReminder(job);
  const failedCount = countAssets(job.failedGroups);
  const pendingCount = countAssets(job.pendingGroups);
  const isComplete = failedCount + pendingCount === 0;
  const reminderDate = formatInstantAsDate(job.fireAt, "short");

  useEffect(() => playHaptic(isComplete ? "success" : "error"), [isComplete]);

  return (
    <ScrollScreen
      header={<ModalHeader title="Import" />}
      footer={
        <DoubleTapGuard contentKey="result">
          {permission === "undetermined" ? (
            <ButtonRow>
              <Button label="Not now" variant="secondary" onPress={closeScreen} />
              <Button label="Remind me" icon="bell" onPress={requestPermission} />
            </ButtonRow>
          ) : (
            <Button label="Done" onPress={closeScreen} />
          )}
        </DoubleTapGuard>
      }
    >
      <EmptyState {...describeImport(job)} />
      <ListGroup>
        {job.undatedCount > 0 && (
          <ListRow
            icon="calendar"
            title={`${formatCount(job.undatedCount, "photo")} had no date`}
            subtitle="Filed under today, and easy to change."
          />
        )}
        {failedCount > 0 && (
          <ListRow
            icon="warning"
            title={`${formatCount(failedCount, "photo")} couldn’t be imported`}
            subtitle="Photos in the cloud need a connection."
          />
        )}
        {pendingCount > 0 && <ListRow icon="clock" title={`${formatCount(pendingCount, "photo")} still to import`} />}
        {!isComplete && (
          <View className="p-1">
            <Button
              label={pendingCount > 0 ? "Resume import" : "Try again"}
              variant="plain"
              size="small"
              onPress={onResume}
            />
          </View>
        )}
      </ListGroup>
      <ListGroup>
        {permission === "granted" && (
          <ListRow icon="bell" title={`Reminder set for ${reminderDate}`} subtitle="We’ll ask how well they lasted." />
        )}
        {permission === "undetermined" && (
          <ListRow
            icon="bell"
            title="Want a reminder?"
            subtitle={`On ${reminderDate} we’ll ask how well they lasted.`}
          />
        )}
        {permission === "denied" && (
          <ListRow icon="bell-off" title="Notifications are off" subtitle="Look for the Rate badge in your journal." />
        )}
        {permission === "denied" && (
          <View className="p-1">
            <OpenSettingsButton variant="plain" size="small" />
          </View>
        )}
      </ListGroup>
    </ScrollScreen>
  );
}

function describeImport({ stopReason, importedCount, recordIds }: ImportJob): {
  icon: IconName;
  title: string;
  message: string;
} {
  const countText = importedCount > 0 ? `${formatCount(importedCount, "photo")} imported` : "No photos imported";
  if (stopReason === "low-disk") {
    return { icon: "warning", title: "Out of space", message: `${countText}. ${new LowDiskSpaceError().message}` };
  }
  if (importedCount === 0) {
    return { icon: "photos", title: countText, message: "Your journal hasn’t changed." };
  }
  return {
    icon: "check",
    title: countText,
    message: `${formatCount(recordIds.length, "manicure")} added to your journal.`,
  };
}
