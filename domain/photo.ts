export const PHOTO_ROLES = ["finished", "before", "closeup", "other"] as const;
export type PhotoRole = (typeof PHOTO_ROLES)[number];

export const PHOTO_ROLE_LABELS: Record<PhotoRole, string> = {
  finished: "Finished",
  before: "Before",
  closeup: "Close-up",
  other: "Other",
};

export interface Photo {
  id: string;
  /** Name of the full-size JPEG in photo storage. */
  fileName: string;
  role: PhotoRole;
  width: number;
  height: number;
  /** ISO 8601 instant. */
  takenAt: string | null;
  /** Identifier in the device's photo library, set by Import. */
  assetId: string | null;
}

export const PHOTO_ENCODING = { maxEdge: 2048, quality: 0.85 } as const;
/** The short edge of a 4:3 thumbnail covers a two-column grid cell at 3× pixel density. */
export const THUMBNAIL_ENCODING = { maxEdge: 720, quality: 0.75 } as const;

const THUMBNAIL_PREFIX = "thumbnail-";

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(fileName: string): string {
  return THUMBNAIL_PREFIX + fileName;
}

/** Returns the names of both files that belong to the photo stored as `fileName`. */
export function getStoredFileNames(fileName: string): [fullSize: string, thumbnail: string] {
  return [fileName, getThumbnailFileName(fileName)];
}

/** Returns the first finished photo, else the first photo. `COVER_FILE_NAME_SQL` applies the same rule in SQL. */
export function findCoverPhoto(photos: readonly Photo[]): Photo | undefined {
  return photos.find((photo) => photo.role === "finished") ?? photos[0];
}

/** Returns the full-size file name of the photo that the full-size or thumbnail file `storedFileName` belongs to. */
export function getFullSizeFileName(storedFileName: string): string {
  return storedFileName.startsWith(THUMBNAIL_PREFIX) ? storedFileName.slice(THUMBNAIL_PREFIX.length) : storedFileName;
}
