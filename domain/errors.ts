/** An expected failure whose `message` is written for the app's users. */
export class UserError extends Error {}

export class LowDiskSpaceError extends UserError {
  constructor(options?: ErrorOptions) {
    super("Your phone is low on storage. Free up some space, then try again.", options);
  }
}

/** Matches SQLITE_FULL, and a full volume as Android and iOS report it. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

export function isLowDiskSpaceError(error: unknown): boolean {
  return error instanceof LowDiskSpaceError || (error instanceof Error && DISK_FULL_PATTERN.test(error.message));
}

/** Returns the text to show for `error`. An unexpected error gives `fallbackMessage`, never its technical message. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserError) {
    return error.message;
  }
  return isLowDiskSpaceError(error) ? new LowDiskSpaceError().message : fallbackMessage;
}
