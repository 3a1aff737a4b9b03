import type { BackupCounts } from "@/domain/backup-format";
import { formatCount, formatList } from "@/domain/text";

/** Lists the nonzero counts, such as "24 manicures, 1 idea and 58 photos". Returns "" when all are zero. */
export function formatBackupCounts({ recordCount, ideaCount, photoCount }: BackupCounts): string {
  return formatList([
    recordCount > 0 && formatCount(recordCount, "manicure"),
    ideaCount > 0 && formatCount(ideaCount, "idea"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ]);
}
