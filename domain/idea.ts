import type { Photo } from "@/domain/photo";

export const IDEA_PINS = ["next", "someday"] as const;
export type IdeaPin = (typeof IDEA_PINS)[number];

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
