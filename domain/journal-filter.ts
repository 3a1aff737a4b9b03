import type { Season } from "@/domain/season";

/** Conditions combine with AND, except that `seasons` combine with OR. An absent or empty condition matches all. */
export interface JournalFilter {
  searchText?: string;
  seasons?: readonly Season[];
  /** Decides the hemisphere of `seasons`. */
  regionCode?: string | null;
  tagIds?: readonly string[];
  isFavorite?: boolean;
  salonId?: string;
  polishKey?: string;
}

/** Returns true when the search text or a chip narrows the Journal. */
export function isFilterActive({ searchText = "", seasons = [], tagIds = [], isFavorite }: JournalFilter): boolean {
  return searchText.trim() !== "" || seasons.length > 0 || tagIds.length > 0 || isFavorite === true;
}
