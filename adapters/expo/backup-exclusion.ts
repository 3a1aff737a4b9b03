import { requireOptionalNativeModule } from "expo";

interface BackupExclusionModule {
  excludeDirectory(url: string): Promise<void>;
}

/**
 * Keeps each directory and its contents out of iCloud backups. A directory must exist, and loses the flag when it is
 * replaced. Never rejects: the flag persists, and every launch sets it again.
 */
export async function excludeFromBackup(directoryUrls: readonly string[]): Promise<void> {
  // Null on Android, where `allowBackup` in the app config applies, and in Expo Go.
  const nativeModule = requireOptionalNativeModule<BackupExclusionModule>("BackupExclusion");
  await Promise.allSettled(directoryUrls.map(async (url) => nativeModule?.excludeDirectory(url)));
}
