import sortBy from "lodash-es/sortBy";
import { findCoverPhoto, type Photo } from "@/domain/photo";
import { getStyleLabels, type RecordFields } from "@/domain/record";

/** Moves the cover to the front, so that a carousel opens on the photo that the Journal shows. */
export function sortCoverFirst(photos: readonly Photo[]): Photo[] {
  const coverPhoto = findCoverPhoto(photos);
  return sortBy(photos, (photo) => photo !== coverPhoto);
}

/** Returns true when `record` has a field that Salon View shows below the photos. */
export function hasDesignDetails(record: RecordFields): boolean {
  return [record.colors, record.nails, record.technique, getStyleLabels(record)].some(({ length }) => length > 0);
}

/** Returns true when `record` holds nothing but its date, photos and ratings. */
export function isBareRecord(record: RecordFields): boolean {
  const hasVisitDetails = record.salonName !== null || record.technician !== "" || record.price !== null;
  return !hasDesignDetails(record) && !hasVisitDetails && record.notes === "" && record.tagNames.length === 0;
}

/** Returns the hex values of the colors on the nails, which omits base and top coats, or all when no nail has one. */
export function getVisibleHexes({ colors, nails }: RecordFields): string[] {
  const assignedColors = colors.filter(({ id }) => nails.some((nail) => nail.colorId === id));
  return (assignedColors.length > 0 ? assignedColors : colors).map(({ hex }) => hex);
}
