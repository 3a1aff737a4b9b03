import { formatBackupCounts } from "@/components/backup/format-counts";
import type { IconName } from "@/components/ui/icon-names";
import { formatInstantAsDate } from "@/domain/calendar-date";
import { getUserMessage } from "@/domain/errors";
import { formatCount } from "@/domain/text";
import type { BackupOutcome } from "@/hooks/use-backup";
import type { RestoredBackup } from "@/services/backup/restore-backup";
import type { SavedBackup } from "@/services/backup/save-backup";

interface OutcomeDescription {
  icon: IconName;
  title: string;
  message: string;
  details: ({ icon: IconName; title: string; subtitle: string } | false)[];
}

const UNFINISHED_TEXTS = {
  save: {
    cancelledTitle: "Backup stopped",
    failedTitle: "Couldn’t save the backup",
    fallbackMessage: "The file couldn’t be written. Try again, or choose another folder.",
    consequence: "No file was saved.",
  },
  restore: {
    cancelledTitle: "Restore stopped",
    failedTitle: "Couldn’t restore",
    fallbackMessage: "The file couldn’t be read. If it’s on a cloud drive, download it first, then try again.",
    consequence: "Your journal hasn’t changed.",
  },
};

export function describeOutcome(outcome: BackupOutcome): OutcomeDescription {
  if (outcome.status === "saved") {
    return describeSavedBackup(outcome.backup);
  }
  if (outcome.status === "restored") {
    return describeRestoredBackup(outcome.backup);
  }
  const { cancelledTitle, failedTitle, fallbackMessage, consequence } = UNFINISHED_TEXTS[outcome.operation];
  if (outcome.status === "cancelled") {
    return { icon: "close", title: cancelledTitle, message: consequence, details: [] };
  }
  const message = `${getUserMessage(outcome.error, fallbackMessage)}\n\n${consequence}`;
  return { icon: "warning", title: failedTitle, message, details: [] };
}

function describeSavedBackup(backup: SavedBackup): OutcomeDescription {
  return {
    icon: "check",
    title: "Backup saved",
    message: `${formatBackupCounts(backup)}, all in one file.`,
    details: [
      backup.missingPhotoCount > 0 && {
        icon: "warning",
        title: `${formatCount(backup.missingPhotoCount, "photo")} left out`,
        subtitle: "Already missing from this phone. Everything else is saved.",
      },
      { icon: "folder", title: "In the folder you chose", subtitle: backup.fileName },
      { icon: "copy", title: "Keep a copy off this phone", subtitle: "On a computer or a drive that you trust." },
    ],
  };
}

function describeRestoredBackup(backup: RestoredBackup): OutcomeDescription {
  const countText = formatBackupCounts(backup);
  return {
    icon: "check",
    title: countText ? "Journal restored" : "Nothing to add",
    message: countText ? `${countText} added.` : "Your journal already has everything in this backup.",
    details: [
      backup.missingPhotoCount > 0 && {
        icon: "warning",
        title: `${formatCount(backup.missingPhotoCount, "photo")} not in the backup`,
        subtitle: "Already missing when it was saved.",
      },
      {
        icon: "calendar",
        title: `Saved ${formatInstantAsDate(backup.createdAt, "long")}`,
        subtitle: backup.settings ? "Your settings came back too." : "Your settings stay as they were.",
      },
      backup.existingCount > 0 && {
        icon: "check-circle",
        title: `${formatCount(backup.existingCount, "entry", "entries")} already here`,
        subtitle: "Kept as they are on this phone.",
      },
    ],
  };
}
