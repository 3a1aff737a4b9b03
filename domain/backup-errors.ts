import { UserError } from "@/domain/errors";

const MESSAGES = {
  "unknown-format": "This file isn’t a Topcoat backup. Look for a zip file whose name starts with “topcoat-backup”.",
  truncated: "This file is incomplete. It may not have finished copying or downloading. Get it again, then retry.",
  corrupt: "This backup is damaged, or was changed after it was saved. Try another copy.",
  "newer-version": "This backup comes from a newer version of Topcoat. Update the app, then try again.",
  "unsafe-name": "This zip holds a file that points outside the backup, so it isn’t safe to open. Try another copy.",
  "unsupported-encoding":
    "This zip has a password, or was packed in a way that Topcoat can’t open. Use the file as Topcoat saved it.",
  "too-many-entries": "A backup can hold up to 300,000 files, and this one is larger.",
  "entry-too-large": "Each file inside a backup can be up to 64 MB, and this one holds a larger file.",
  "documents-too-large": "A backup can hold up to 256 MB of text, and this one has more.",
};

export type BackupErrorReason = keyof typeof MESSAGES;

/** A file that cannot be restored, or a journal that exceeds `BACKUP_LIMITS`. */
export class BackupError extends UserError {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
    this.reason = reason;
  }
}
