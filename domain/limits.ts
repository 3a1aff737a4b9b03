/** Maximum sizes of user data. Text lengths count graphemes. */
export const LIMITS = {
  photosPerRecord: 12,
  photosPerIdea: 6,
  colorsPerRecord: 20,
  tagsPerItem: 50,
  nameLength: 100,
  nailNoteLength: 120,
  techniqueLength: 500,
  notesLength: 10_000,
  priceMajorUnits: 999_999_999,
  photosPerImport: 2_000,
  reminderDelayDays: 90,
} as const;
