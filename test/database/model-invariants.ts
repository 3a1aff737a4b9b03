import pick from "lodash-es/pick";
import { listJournalPage } from "@/db/journal";
import { createSearchMatcher } from "@/domain/text";
import type { Model } from "@/test/database/journal-model";
import { readJournalState } from "@/test/support/journal-state";
import type { TestDevice } from "@/test/support/test-device";

const SEARCH_TEXTS = ["iris", "cafe", "lune", "100%", "ネイル"];

function convertRecordFields({ photos, colors, nails, ...fields }) {
  expect(nails.map((nail) => nail.colorId)).toEqual(colors.map((color) => color.id));
  return {
    ...pick(fields, "salonName", "tagNames", "notes", "wearRating"),
    photos: photos.map((photo) => photo.contents[0]),
    hexes: colors.map((color) => color.hex),
  };
}

function convertIdeaFields({ photos, ...fields }) {
  return { ...pick(fields, "title", "pin", "tagNames"), photos: photos.map((photo) => photo.contents[0]) };
}

function convertRecord(record) {
  const hasReminder = record.ratingReminderAt !== null;
  return { ...convertRecordFields(record), ...pick(record, "sourceRecordId", "fromIdeaId", "favorite"), hasReminder };
}

function mapById(items, convertItem) {
  return Object.fromEntries(items.map((item) => [item.id ?? item.initialRecord.id, convertItem(item)]));
}

function getDraftFields(drafts: Map<string, { fields: object }>) {
  return Object.fromEntries([...drafts].map(([id, draft]) => [id, draft.fields]));
}

async function expectSearchToMatchModel({ database }: TestDevice, model: Model) {
  for (const searchText of SEARCH_TEXTS) {
    const page = await database.read((transaction) => listJournalPage(transaction, { searchText }, { limit: 1000 }));
    const expectedRecords = [...model.records].filter(([, { salonName, notes, tagNames }]) =>
      createSearchMatcher(searchText)([salonName, notes, ...tagNames].join(" ")),
    );
    expect(page.map(({ id }) => id).sort()).toEqual(expectedRecords.map(([id]) => id).sort());
  }
}

/** The schema excludes a file with two owners, and `readJournalState` rejects when a file is missing. */
export async function expectDeviceToMatchModel(device: TestDevice, model: Model): Promise<void> {
  const state = await readJournalState(device);
  const { records, ideas } = state;

  expect({
    records: mapById(records, convertRecord),
    ideas: mapById(ideas, (idea) => ({ ...convertIdeaFields(idea), recordId: idea.recordId })),
    recordDrafts: mapById(state.recordDrafts, (draft) => convertRecordFields(draft.fields)),
    ideaDrafts: mapById(state.ideaDrafts, (draft) => convertIdeaFields(draft.fields)),
    salons: state.salonNames.sort(),
    tags: state.tagNames.sort(),
    reminderIds: [...device.reminderScheduler.pendingReminders.keys()].sort(),
    ...pick(state, "orphanedFileNames", "foreignKeyViolations"),
    invalidReminders: records.filter((record) => record.ratingReminderAt && (!record.imported || record.wearRating)),
    invalidIdeaLinks: records.filter(
      ({ id, fromIdeaId }) => fromIdeaId && ideas.find((idea) => idea.id === fromIdeaId)?.recordId !== id,
    ),
  }).toEqual({
    records: Object.fromEntries(model.records),
    ideas: Object.fromEntries(model.ideas),
    recordDrafts: getDraftFields(model.recordDrafts),
    ideaDrafts: getDraftFields(model.ideaDrafts),
    salons: [...model.salons].sort(),
    tags: [...model.tags].sort(),
    reminderIds: [...model.records.keys()].filter((id) => model.records.get(id)?.hasReminder).sort(),
    orphanedFileNames: [],
    foreignKeyViolations: [],
    invalidReminders: [],
    invalidIdeaLinks: [],
  });
  await expectSearchToMatchModel(device, model);
}
