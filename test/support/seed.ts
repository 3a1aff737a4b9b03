import type { Adapters } from "@/adapters/adapters";
import { upsertRecord } from "@/db/records";
import { getStoredFileNames, type Photo } from "@/domain/photo";
import type { ManicureRecord } from "@/domain/record";

/** Writes the full-size file and the thumbnail of each photo that has none yet. A file's content is its name. */
export async function seedPhotoFiles(
  { photoStorage }: Pick<Adapters, "photoStorage">,
  photos: readonly Photo[],
): Promise<void> {
  for (const fileName of photos.flatMap((photo) => getStoredFileNames(photo.fileName))) {
    if (!photoStorage.hasFile(fileName)) {
      await photoStorage.writeFile(fileName, new TextEncoder().encode(fileName));
    }
  }
}

/** Stores `records` and their photo files. */
export async function seedRecords(
  adapters: Pick<Adapters, "database" | "photoStorage">,
  records: readonly ManicureRecord[],
): Promise<void> {
  await seedPhotoFiles(
    adapters,
    records.flatMap((record) => record.photos),
  );
  await adapters.database.write(async (transaction) => {
    for (const record of records) {
      await upsertRecord(transaction, record);
    }
  });
}
