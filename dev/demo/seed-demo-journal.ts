import type { Adapters } from "@/adapters/adapters";
import { upsertIdea } from "@/db/ideas";
import { insertRecords } from "@/db/records";
import { buildDemoJournal } from "@/dev/demo/build-demo-journal";
import { writeLookFiles } from "@/dev/demo/write-look-files";
import { formatCalendarDate } from "@/domain/calendar-date";

export async function seedDemoJournal({ clock, database, locale, photoStorage }: Adapters): Promise<void> {
  const currentDate = formatCalendarDate(clock.getCurrentTime());
  const { records, ideas, looksByFileName } = buildDemoJournal(currentDate, locale.currencyCode ?? "USD");

  await Promise.all([...looksByFileName].map(([fileName, look]) => writeLookFiles(photoStorage, look, fileName)));
  await database.write(async (transaction) => {
    await insertRecords(transaction, records);
    for (const idea of ideas) {
      await upsertIdea(transaction, idea);
    }
  });
}
