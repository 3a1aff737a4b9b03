import assert from "node:assert/strict";
import fc from "fast-check";
import cloneDeep from "lodash-es/cloneDeep";
import pick from "lodash-es/pick";
import { IDEA_PINS } from "@/domain/idea";
import { FINGERS } from "@/domain/nail";
import type { Photo } from "@/domain/photo";
import { RATING_VALUES } from "@/domain/record";
import { discardDraft } from "@/services/drafts";
import { openIdeaDraft, saveIdea } from "@/services/idea-drafts";
import { openRecordDraft } from "@/services/open-record-draft";
import { saveRecord } from "@/services/save-record";
import {
  BLANK_RECORD,
  type Model,
  type ModelIdeaFields,
  type ModelRecord,
  rebaseModelDraft,
  resolveOwnerNames,
  saveModelRecord,
} from "@/test/database/journal-model";
import { defineCommand, NAME_ARBITRARY, selectItem } from "@/test/database/model-command";
import { buildColor, buildPhoto } from "@/test/support/builders";
import { seedIdeaDraft, storeRecordDraft } from "@/test/support/drafts";
import { generateTestId } from "@/test/support/generate-test-id";

const RECORD_FIELD_KEYS = ["salonName", "tagNames", "notes", "wearRating", "photos", "hexes"] as const;
const BLANK_IDEA = { title: "", pin: "someday" as const, tagNames: [], photos: [], recordId: null };

const tagNamesArbitrary = fc.array(NAME_ARBITRARY, { maxLength: 3 });
const sessionArbitraries = {
  index: fc.nat(99),
  removedPhotoCount: fc.constantFrom(0, 0, 1, 12),
  addedPhotoCount: fc.constantFrom(0, 1, 1, 2, 6),
  exit: fc.constantFrom("save", "save", "save", "keep", "keep", "discard"),
};

/** Changes the photos of `modelFields`, and returns `photos` with the same change. */
function changePhotos(modelFields: { photos: string[] }, photos: Photo[], { removedPhotoCount, addedPhotoCount }) {
  const newPhotos = Array.from({ length: addedPhotoCount }, () => buildPhoto());
  modelFields.photos = [...modelFields.photos.slice(removedPhotoCount), ...newPhotos.map((photo) => photo.fileName)];
  return [...photos.slice(removedPhotoCount), ...newPhotos];
}

function buildPolishFields(hexes: string[]) {
  const colors = hexes.map((hex) => buildColor({ hex }));
  const nails = colors.map(({ id }, index) => ({
    hand: "left" as const,
    finger: FINGERS[index]!,
    colorId: id,
    note: "",
  }));
  return { colors, nails };
}

function createDraft(prefill: Partial<ModelRecord>, olderDraft?) {
  const record = { ...BLANK_RECORD, ...prefill };
  const links = pick(record, "sourceRecordId", "fromIdeaId");
  return { ...rebaseModelDraft(pick(record, RECORD_FIELD_KEYS), olderDraft), links };
}

/** Returns the editor's target for `origin` and the draft that it must open. Without a candidate, both are blank. */
function openModelDraft(model: Model, origin: string, index: number) {
  const [recordId, record] = selectItem(model.records, index) ?? [];
  const [draftId, draft] = selectItem(model.recordDrafts, index) ?? [];
  const [ideaId, idea] =
    selectItem(
      [...model.ideas].filter(([, { recordId: doneId }]) => doneId === null),
      index,
    ) ?? [];
  if (origin === "edit" && record) {
    return { target: { recordId }, draft: createDraft(record, model.recordDrafts.get(recordId!)) };
  }
  if (origin === "draft" && draft) {
    const storedRecord = model.records.get(draftId!);
    return { target: { draftId }, draft: storedRecord ? createDraft(storedRecord, draft) : draft };
  }
  if (origin === "wear-again" && record) {
    const prefill = pick(record, "salonName", "tagNames", "photos", "hexes");
    return { target: { sourceRecordId: recordId }, draft: createDraft({ ...prefill, sourceRecordId: recordId }) };
  }
  if (origin === "idea" && idea) {
    const prefill = { ...pick(idea, "tagNames", "photos"), notes: idea.title, fromIdeaId: ideaId };
    return { target: { ideaId }, draft: createDraft(prefill) };
  }
  return { target: {}, draft: createDraft({}) };
}

export const EDIT_RECORD_COMMAND = defineCommand(
  "editRecord",
  {
    ...sessionArbitraries,
    origin: fc.constantFrom("new", "edit", "draft", "draft", "wear-again", "idea"),
    changes: fc.record(
      {
        salonName: fc.option(NAME_ARBITRARY),
        tagNames: tagNamesArbitrary,
        notes: fc.constantFrom("", "Chipped", "Like Iris"),
        wearRating: fc.constantFrom(null, ...RATING_VALUES),
      },
      { requiredKeys: [] },
    ),
    hexes: fc.option(fc.subarray(["#C8102E", "#0F5F48", "#808080"]), { freq: 2 }),
  },
  async (model, { device }, input) => {
    const { target, draft: modelDraft } = cloneDeep(openModelDraft(model, input.origin, input.index));
    const { fields, links } = modelDraft;
    const { draft: openedDraft } = (await openRecordDraft(device, target, "USD"))!;
    const photos = changePhotos(fields, openedDraft.fields.photos, input);
    Object.assign(fields, input.changes, input.hexes && { hexes: input.hexes });
    const draft = await storeRecordDraft(device, openedDraft, {
      ...input.changes,
      ...(input.hexes && buildPolishFields(input.hexes)),
      photos,
    });
    const { id } = draft.initialRecord;
    model.recordDrafts.set(id, modelDraft);

    if (input.exit === "discard") {
      await discardDraft(device, id);
      model.recordDrafts.delete(id);
    } else if (input.exit === "save") {
      const isValid = fields.photos.length <= 12 && fields.photos.length + fields.hexes.length > 0;
      assert.equal((await saveRecord(device, draft)) === null, isValid);
      if (isValid) {
        saveModelRecord(model, id, fields, links);
      }
    }
  },
);

export const EDIT_IDEA_COMMAND = defineCommand(
  "editIdea",
  {
    ...sessionArbitraries,
    origin: fc.constantFrom("new" as const, "ideas" as const, "ideaDrafts" as const),
    changes: fc.record(
      { title: fc.constantFrom("", "Chrome"), pin: fc.constantFrom(...IDEA_PINS), tagNames: tagNamesArbitrary },
      { requiredKeys: [] },
    ),
  },
  async (model, { device }, input) => {
    const id = (input.origin !== "new" && selectItem(model[input.origin].keys(), input.index)) || generateTestId();
    const { recordId, ...storedFields } = model.ideas.get(id) ?? BLANK_IDEA;
    const modelDraft = rebaseModelDraft<ModelIdeaFields>(storedFields, model.ideaDrafts.get(id));
    const { fields } = modelDraft;
    const opened = await device.database.read((transaction) => openIdeaDraft(transaction, id));
    const photos = changePhotos(fields, opened?.draft.fields.photos ?? [], input);
    Object.assign(fields, input.changes);
    const draft = await seedIdeaDraft(device, id, { ...input.changes, photos });
    model.ideaDrafts.set(id, cloneDeep(modelDraft));

    if (input.exit === "discard") {
      await discardDraft(device, id);
      model.ideaDrafts.delete(id);
    } else if (input.exit === "save") {
      const isValid = fields.photos.length <= 6 && (fields.title !== "" || fields.photos.length > 0);
      assert.equal((await saveIdea(device, draft)) === null, isValid);
      if (isValid) {
        model.ideas.set(id, resolveOwnerNames(model, { ...fields, recordId }));
        model.ideaDrafts.delete(id);
      }
    }
  },
);
