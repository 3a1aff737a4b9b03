import min from "lodash-es/min";
import type { JournalSnapshot } from "@/domain/backup-format";
import type { Idea } from "@/domain/idea";
import type { Photo } from "@/domain/photo";
import type { ManicureRecord } from "@/domain/record";

/** The keys in the database that a restored row can collide with. */
export interface JournalKeys {
  recordIds: ReadonlySet<string>;
  ideaIds: ReadonlySet<string>;
  colorIds: ReadonlySet<string>;
  fileNamesByPhotoId: ReadonlyMap<string, string>;
  /** The records that already complete an idea. */
  linkedRecordIds: ReadonlySet<string>;
  /** Null when there is no idea. */
  maxIdeaSortIndex: number | null;
}

export function isJournalEmpty({ recordIds, ideaIds }: JournalKeys): boolean {
  return recordIds.size + ideaIds.size === 0;
}

/**
 * Returns the part of `backup` that the journal lacks, adjusted so that inserting it changes no existing row.
 * A record or idea whose id exists is the same one, and the journal's version is kept.
 */
export function planRestore(backup: JournalSnapshot, keys: JournalKeys, generateId: () => string): JournalSnapshot {
  const records = backup.records.filter((record) => !keys.recordIds.has(record.id));
  const ideas = backup.ideas.filter((idea) => !keys.ideaIds.has(idea.id));
  // Restored ideas keep their relative order, after the existing ones.
  const minSortIndex = min(ideas.map((idea) => idea.sortIndex)) ?? 0;
  const sortOffset = keys.maxIdeaSortIndex === null ? 0 : keys.maxIdeaSortIndex + 1 - minSortIndex;

  function adjustPhoto(photo: Photo): Photo {
    return keys.fileNamesByPhotoId.has(photo.id) ? { ...photo, id: generateId() } : photo;
  }

  function adjustRecord(record: ManicureRecord): ManicureRecord {
    const newColorIds = new Map(record.colors.map(({ id }) => [id, keys.colorIds.has(id) ? generateId() : id]));
    const getColorId = (id: string): string => newColorIds.get(id) ?? id;
    return {
      ...record,
      photos: record.photos.map(adjustPhoto),
      colors: record.colors.map((color) => ({ ...color, id: getColorId(color.id) })),
      nails: record.nails.map((nail) => ({ ...nail, colorId: nail.colorId && getColorId(nail.colorId) })),
      // An existing idea is open or belongs to another record, and stays that way.
      fromIdeaId: record.fromIdeaId !== null && keys.ideaIds.has(record.fromIdeaId) ? null : record.fromIdeaId,
    };
  }

  function adjustIdea(idea: Idea): Idea {
    const adjustedIdea = { ...idea, photos: idea.photos.map(adjustPhoto), sortIndex: idea.sortIndex + sortOffset };
    const isRecordLinked = idea.recordId !== null && keys.linkedRecordIds.has(idea.recordId);
    return isRecordLinked ? { ...adjustedIdea, status: "open", recordId: null } : adjustedIdea;
  }

  // Each record and idea brings the names that it uses. Any other name may have been renamed or deleted since.
  const restoresUnusedNames = isJournalEmpty(keys);
  return {
    salonNames: restoresUnusedNames ? backup.salonNames : [],
    tagNames: restoresUnusedNames ? backup.tagNames : [],
    records: records.map(adjustRecord),
    ideas: ideas.map(adjustIdea),
  };
}

/** Replaces each photo's file name that is a key of `newFileNames`. */
export function renamePhotoFiles(journal: JournalSnapshot, newFileNames: ReadonlyMap<string, string>): JournalSnapshot {
  function renameFiles<Owner extends { photos: Photo[] }>(owner: Owner): Owner {
    const photos = owner.photos.map((photo) => ({
      ...photo,
      fileName: newFileNames.get(photo.fileName) ?? photo.fileName,
    }));
    return { ...owner, photos };
  }
  return { ...journal, records: journal.records.map(renameFiles), ideas: journal.ideas.map(renameFiles) };
}
