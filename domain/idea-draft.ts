import isEqual from "lodash-es/isEqual";
import type { IdeaFields } from "@/domain/idea";
import { pickChangedFields } from "@/domain/record-draft";

export interface IdeaDraft {
  /** The id of the idea that the draft saves to. */
  id: string;
  /** True when no idea with `id` is stored yet. */
  isNew: boolean;
  initialFields: IdeaFields;
  fields: IdeaFields;
}

export type IdeaFieldErrors = Partial<Record<keyof IdeaFields, string>>;

export function createBlankIdeaDraft(id: string): IdeaDraft {
  const fields: IdeaFields = { title: "", notes: "", pin: "someday", tagNames: [], photos: [] };
  return { id, isNew: true, initialFields: fields, fields };
}

/** Returns a draft of the stored `idea`, with the changes of `olderDraft`, which started from an older version of it. */
export function createIdeaDraft(idea: IdeaFields & { id: string }, olderDraft?: IdeaDraft): IdeaDraft {
  const { id, title, notes, pin, tagNames, photos } = idea;
  const initialFields = { title, notes, pin, tagNames, photos };
  const changes = olderDraft && pickChangedFields(olderDraft.fields, olderDraft.initialFields);
  return { id, isNew: false, initialFields, fields: { ...initialFields, ...changes } };
}

export function hasIdeaChanges(draft: IdeaDraft): boolean {
  return !isEqual(draft.fields, draft.initialFields);
}
