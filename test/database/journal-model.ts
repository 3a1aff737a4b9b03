import isEqual from "lodash-es/isEqual";
import pickBy from "lodash-es/pickBy";
import uniqBy from "lodash-es/uniqBy";
import type { NameTable } from "@/db/names";
import type { IdeaPin } from "@/domain/idea";
import type { Rating } from "@/domain/record";
import { collapseWhitespace, getNameKey } from "@/domain/text";

// The journal's rules on plain objects, without SQL or files. A photo is the content of its file.

export interface ModelRecordFields {
  salonName: string | null;
  tagNames: string[];
  notes: string;
  wearRating: Rating | null;
  photos: string[];
  /** Each color is also on one nail. */
  hexes: string[];
}

export interface ModelIdeaFields {
  title: string;
  pin: IdeaPin;
  tagNames: string[];
  photos: string[];
}

export interface ModelLinks {
  sourceRecordId: string | null;
  fromIdeaId: string | null;
}

export interface ModelRecord extends ModelRecordFields, ModelLinks {
  favorite: boolean;
  hasReminder: boolean;
}

export interface ModelJournal {
  records: Map<string, ModelRecord>;
  ideas: Map<string, ModelIdeaFields & { recordId: string | null }>;
  salons: string[];
  tags: string[];
}

export interface ModelDraft<Fields> {
  initialFields: Fields;
  fields: Fields;
}

export interface Model extends ModelJournal {
  recordDrafts: Map<string, ModelDraft<ModelRecordFields> & { links: ModelLinks }>;
  ideaDrafts: Map<string, ModelDraft<ModelIdeaFields>>;
  backup: { journal: ModelJournal; archive: Uint8Array } | null;
}

export const BLANK_RECORD: ModelRecord = {
  salonName: null,
  tagNames: [],
  notes: "",
  wearRating: null,
  photos: [],
  hexes: [],
  sourceRecordId: null,
  fromIdeaId: null,
  favorite: false,
  hasReminder: false,
};

export function createModel(): Model {
  const drafts = { recordDrafts: new Map(), ideaDrafts: new Map() };
  return { records: new Map(), ideas: new Map(), salons: [], tags: [], ...drafts, backup: null };
}

export function findName(model: ModelJournal, table: NameTable, text: string): string | undefined {
  return model[table].find((name) => getNameKey(name) === getNameKey(text));
}

/** Returns the stored spelling of `text`, which is added when it is new. */
function resolveName(model: ModelJournal, table: NameTable, text: string): string {
  if (findName(model, table, text) === undefined) {
    model[table].push(collapseWhitespace(text));
  }
  return findName(model, table, text)!;
}

export function resolveOwnerNames<Owner extends { tagNames: string[]; salonName?: string | null }>(
  model: ModelJournal,
  owner: Owner,
): Owner {
  const tagNames = [...new Set(owner.tagNames.map((name) => resolveName(model, "tags", name)))];
  return { ...owner, tagNames, ...(owner.salonName && { salonName: resolveName(model, "salons", owner.salonName) }) };
}

/** Returns a draft of `storedFields` with the changes that `draft` holds. */
export function rebaseModelDraft<Fields extends object>(storedFields: Fields, draft?: ModelDraft<Fields>) {
  const changes = pickBy(draft?.fields, (value, key) => !isEqual(value, draft?.initialFields[key]));
  return { initialFields: storedFields, fields: { ...storedFields, ...changes } };
}

export function saveModelRecord(model: Model, id: string, fields: ModelRecordFields, links: ModelLinks): void {
  const idea = model.ideas.get(links.fromIdeaId ?? "");
  const record = model.records.get(id) ?? {
    ...BLANK_RECORD,
    sourceRecordId: model.records.has(links.sourceRecordId ?? "") ? links.sourceRecordId : null,
    fromIdeaId: idea?.recordId === null ? links.fromIdeaId : null,
  };
  if (idea && record.fromIdeaId !== null) {
    idea.recordId = id;
  }
  const hasReminder = record.hasReminder && fields.wearRating === null;
  model.records.set(id, resolveOwnerNames(model, { ...record, ...fields, hasReminder }));
  model.recordDrafts.delete(id);
}

/** Deletes the record or idea `id` with its draft, and clears every link to it. */
export function deleteModelItem(model: Model, id: string): void {
  [model.records, model.recordDrafts, model.ideas, model.ideaDrafts].forEach((items) => items.delete(id));
  for (const item of [...model.records.values(), ...model.ideas.values()]) {
    for (const link of ["sourceRecordId", "fromIdeaId", "recordId"].filter((key) => item[key] === id)) {
      item[link] = null;
    }
  }
}

/** Renames, merges or, with a null `newName`, deletes `oldName`. */
export function replaceModelName(model: Model, table: NameTable, oldName: string, newName: string | null): void {
  const replaceName = (name: string) => (getNameKey(name) === getNameKey(oldName) ? newName : name);
  const replaceNames = (names: string[]) =>
    uniqBy(
      names.flatMap((name) => replaceName(name) ?? []),
      getNameKey,
    );
  const drafts = [...model.recordDrafts.values(), ...model.ideaDrafts.values()];
  const draftFields = drafts.flatMap((draft) => [draft.initialFields, draft.fields]);
  model[table] = replaceNames(model[table]);
  for (const owner of [...model.records.values(), ...model.ideas.values(), ...draftFields]) {
    if (table === "tags") {
      // On a stored owner that has both tags of a merge, the target keeps its own position.
      const hasTarget =
        !draftFields.includes(owner) && owner.tagNames.some((name) => name === newName && name !== oldName);
      owner.tagNames = replaceNames(owner.tagNames.filter((name) => !hasTarget || name !== oldName));
    } else if ("salonName" in owner && owner.salonName !== null) {
      owner.salonName = replaceName(owner.salonName);
    }
  }
}

/** Adds what `model` lacks from `backup`, and changes nothing that it has. */
export function restoreModelJournal(model: ModelJournal, backup: ModelJournal): void {
  const linkedRecordIds = [...model.ideas.values()].map((idea) => idea.recordId);
  backup.salons.forEach((name) => resolveName(model, "salons", name));
  backup.tags.forEach((name) => resolveName(model, "tags", name));
  for (const [id, record] of [...backup.records].filter(([recordId]) => !model.records.has(recordId))) {
    const fromIdeaId = model.ideas.has(record.fromIdeaId ?? "") ? null : record.fromIdeaId;
    model.records.set(id, resolveOwnerNames(model, { ...record, fromIdeaId }));
  }
  for (const [id, idea] of [...backup.ideas].filter(([ideaId]) => !model.ideas.has(ideaId))) {
    const recordId = linkedRecordIds.includes(idea.recordId) ? null : idea.recordId;
    model.ideas.set(id, resolveOwnerNames(model, { ...idea, recordId }));
  }
}
