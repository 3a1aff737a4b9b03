import type { Adapters } from "@/adapters/adapters";
import { listIdeas, upsertIdea } from "@/db/ideas";
import { upsertRecord } from "@/db/records";
import type { Idea, IdeaPin } from "@/domain/idea";
import type { ManicureRecord } from "@/domain/record";
import { seedPhotoFiles } from "@/test/support/seed";

type StorageAdapters = Pick<Adapters, "database" | "photoStorage">;

/** Stores `ideas` in the given order, with their photo files. */
export async function seedIdeas(adapters: StorageAdapters, ideas: readonly Idea[]): Promise<void> {
  await seedPhotoFiles(
    adapters,
    ideas.flatMap((idea) => idea.photos),
  );
  await adapters.database.write(async (transaction) => {
    for (const [sortIndex, idea] of ideas.entries()) {
      await upsertIdea(transaction, { ...idea, sortIndex });
    }
  });
}

/** Stores `idea` as done by `record`, with the photo files of both. */
export async function seedDoneIdea(adapters: StorageAdapters, idea: Idea, record: ManicureRecord): Promise<void> {
  await seedPhotoFiles(adapters, [...idea.photos, ...record.photos]);
  await adapters.database.write(async (transaction) => {
    await upsertIdea(transaction, { ...idea, status: "done", recordId: record.id });
    await upsertRecord(transaction, { ...record, fromIdeaId: idea.id });
  });
}

export function readIdeas({ database }: StorageAdapters, status: Idea["status"] = "open"): Promise<Idea[]> {
  return database.read((transaction) => listIdeas(transaction, status));
}

/** Returns the titles of the open ideas with `pin`, in their stored order. */
export async function readIdeaTitles(adapters: StorageAdapters, pin: IdeaPin): Promise<string[]> {
  return (await readIdeas(adapters)).filter((idea) => idea.pin === pin).map((idea) => idea.title);
}
