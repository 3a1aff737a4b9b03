import type { Adapters } from "@/adapters/adapters";
import { LowDiskSpaceError } from "@/domain/errors";

/** Disk space for one encoded photo, its temporary file and the database's write-ahead log. */
const RESERVED_BYTES = 20 * 1024 * 1024;

/** Throws `LowDiskSpaceError` unless `requiredBytes` fit in addition to a fixed reserve. */
export function assertDiskSpace({ photoStorage }: Pick<Adapters, "photoStorage">, requiredBytes = 0): void {
  const availableBytes = photoStorage.getAvailableBytes();
  if (availableBytes !== null && availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new LowDiskSpaceError();
  }
}
