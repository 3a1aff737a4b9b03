import keyBy from "lodash-es/keyBy";
import orderBy from "lodash-es/orderBy";
import type { Adapters } from "@/adapters/adapters";
import type { Transaction } from "@/adapters/database";
import { countDoneIdeas, deleteIdeaRow, listIdeas, updateIdeaPosition } from "@/db/ideas";
import { listRecordSummaries, type RecordSummary } from "@/db/journal";
import type { Idea } from "@/domain/idea";
import type { IdeaMove } from "@/domain/wishlist";
import { commitAndReleasePhotos } from "@/services/commit-with-photos";

export interface Wishlist {
  openIdeas: Idea[];
  doneCount: number;
}

export interface DoneIdea {
  idea: Idea;
  record: RecordSummary;
}

export async function getWishlist(transaction: Transaction): Promise<Wishlist> {
  return { openIdeas: await listIdeas(transaction, "open"), doneCount: await countDoneIdeas(transaction) };
}

/** Returns the done ideas, the newest record date first. */
export async function listDoneIdeas(transaction: Transaction): Promise<DoneIdea[]> {
  const ideas = await listIdeas(transaction, "done");
  const recordIds = ideas.flatMap((idea) => idea.recordId ?? []);
  const ideasByRecordId = keyBy(ideas, "recordId");
  const records = orderBy(await listRecordSummaries(transaction, recordIds), ["date", "createdAt"], ["desc", "desc"]);
  return records.flatMap((record) => {
    const idea = ideasByRecordId[record.id];
    return idea ? { idea, record } : [];
  });
}

export function moveIdea({ database }: Pick<Adapters, "database">, move: IdeaMove): Promise<void> {
  return database.write((transaction) => updateIdeaPosition(transaction, move));
}

/** Deletes the idea with its draft and files. The record of a done idea loses only its link. */
export function deleteIdea(adapters: Pick<Adapters, "database" | "photoStorage">, ideaId: string): Promise<void> {
  return commitAndReleasePhotos(adapters, ideaId, (transaction) => deleteIdeaRow(transaction, ideaId));
}
