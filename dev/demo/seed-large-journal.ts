import type { Adapters } from "@/adapters/adapters";
import { insertRecords } from "@/db/records";
import { getRandomLook } from "@/dev/demo/demo-looks";
import { generateRecords } from "@/dev/demo/generate-journal";
import { writeLookFiles } from "@/dev/demo/write-look-files";
import { formatCalendarDate } from "@/domain/calendar-date";
import { getThumbnailFileName } from "@/domain/photo";

const RECORD_COUNT = 10_000;
/** Not a multiple of the three photos per record, so that every drawn photo is the cover of some records. */
const DRAWN_PHOTO_COUNT = 32;

export async function seedLargeJournal({ clock, database, photoStorage }: Adapters): Promise<void> {
  const currentDate = formatCalendarDate(clock.getCurrentTime());
  const records = generateRecords({ recordCount: RECORD_COUNT, seed: 1, currentDate });
  const fileNames = records.flatMap((record) => record.photos.map((photo) => photo.fileName));

  await Promise.all(
    fileNames.slice(0, DRAWN_PHOTO_COUNT).map(async (drawnFileName, drawnIndex) => {
      await writeLookFiles(photoStorage, getRandomLook(drawnIndex), drawnFileName);
      const copyFileNames = fileNames.filter(
        (_, index) => index > drawnIndex && index % DRAWN_PHOTO_COUNT === drawnIndex,
      );
      await Promise.all(
        copyFileNames.flatMap((fileName) => [
          photoStorage.copyFile(drawnFileName, fileName),
          photoStorage.copyFile(getThumbnailFileName(drawnFileName), getThumbnailFileName(fileName)),
        ]),
      );
    }),
  );
  await database.write((transaction) => insertRecords(transaction, records));
}
