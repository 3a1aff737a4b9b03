import type { PickedImage } from "@/adapters/photo-picker";
import type { PolishColor } from "@/domain/color";
import type { Idea } from "@/domain/idea";
import { getPhotoFileName, type Photo } from "@/domain/photo";
import { createBlankRecord, type ManicureRecord } from "@/domain/record";
import { generateTestId } from "@/test/support/generate-test-id";
import type { MemoryPhotoStorage, SourceImage } from "@/test/support/memory-photo-storage";
import { DEFAULT_TIME } from "@/test/support/test-clock";

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? generateTestId();
  const fileName = getPhotoFileName(id);
  return { id, fileName, role: "finished", width: 1536, height: 2048, takenAt: null, assetId: null, ...overrides };
}

export function buildColor(overrides: Partial<PolishColor> = {}): PolishColor {
  return { id: generateTestId(), brand: "", code: "", hex: "#C2185B", ...overrides };
}

/** Returns a record dated 2025-03-01 with one finished photo and no other content. */
export function buildRecord(overrides: Partial<ManicureRecord> = {}): ManicureRecord {
  const createdAt = overrides.createdAt ?? DEFAULT_TIME.toISOString();
  const blankRecord = createBlankRecord({ id: generateTestId(), date: "2025-03-01", currency: "USD", createdAt });
  return { ...blankRecord, photos: [buildPhoto()], ...overrides };
}

/** Returns an open idea, pinned to Someday, with a title and no photo. */
export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    id: generateTestId(),
    title: "Chrome tips",
    notes: "",
    pin: "someday",
    tagNames: [],
    photos: [],
    status: "open",
    sortIndex: 0,
    recordId: null,
    createdAt: DEFAULT_TIME.toISOString(),
    ...overrides,
  };
}

/** Returns a picker result that `photoStorage` can decode. */
export function buildPickedImage(
  { photoStorage }: { photoStorage: MemoryPhotoStorage },
  { exifDateTime = null, ...image }: Partial<SourceImage & Pick<PickedImage, "exifDateTime">> = {},
): PickedImage {
  const uri = `file:///cache/${generateTestId()}.jpg`;
  photoStorage.addSourceImage(uri, { width: 3024, height: 4032, ...image });
  return { uri, exifDateTime };
}
