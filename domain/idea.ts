import { z } from "zod";
import { createNameSchema, createPhotosSchema, notesSchema, tagNamesSchema } from "@/domain/field-schemas";
import { LIMITS } from "@/domain/limits";
import type { Photo } from "@/domain/photo";

export const IDEA_PINS = ["next", "someday"] as const;
export type IdeaPin = (typeof IDEA_PINS)[number];

export const IDEA_PIN_LABELS: Record<IdeaPin, string> = { next: "Next", someday: "Someday" };

/** The part of an idea that the user edits. */
export interface IdeaFields {
  title: string;
  notes: string;
  pin: IdeaPin;
  tagNames: string[];
  photos: Photo[];
}

export interface Idea extends IdeaFields {
  id: string;
  status: "open" | "done";
  /** Ascending sort key among the open ideas with the same `pin`. */
  sortIndex: number;
  /** Set exactly when `status` is "done". */
  recordId: string | null;
  createdAt: string;
}

export const ideaFieldsSchema = z
  .object({
    title: createNameSchema("A title"),
    notes: notesSchema,
    pin: z.enum(IDEA_PINS),
    tagNames: tagNamesSchema,
    photos: createPhotosSchema(LIMITS.photosPerIdea),
  })
  .refine(({ title, photos }) => title !== "" || photos.length > 0, {
    path: ["title"],
    error: "Add a title or a photo.",
  });

export function formatIdeaTitle({ title }: Pick<IdeaFields, "title">): string {
  return title || "Untitled idea";
}
