import type { Adapters } from "@/adapters/adapters";
import { updateFavorite, updateRating } from "@/db/records";
import type { Rating, RatingField } from "@/domain/record";
import { cancelReminder } from "@/services/cancel-reminder";

export async function rateRecord(
  adapters: Pick<Adapters, "database" | "clock" | "reminderScheduler">,
  recordId: string,
  field: RatingField,
  rating: Rating | null,
): Promise<void> {
  const updatedAt = adapters.clock.getCurrentTime().toISOString();
  await adapters.database.write((transaction) => updateRating(transaction, recordId, { field, rating, updatedAt }));
  if (field === "wearRating" && rating !== null) {
    cancelReminder(adapters, recordId);
  }
}

export async function setFavorite(
  { database, clock }: Pick<Adapters, "database" | "clock">,
  recordId: string,
  favorite: boolean,
): Promise<void> {
  const updatedAt = clock.getCurrentTime().toISOString();
  await database.write((transaction) => updateFavorite(transaction, recordId, { favorite, updatedAt }));
}
