import assert from "node:assert/strict";
import fc from "fast-check";
import cloneDeep from "lodash-es/cloneDeep";
import pick from "lodash-es/pick";
import { listNameUsages, type NameTable } from "@/db/names";
import { IDEA_PINS } from "@/domain/idea";
import { RATING_VALUES } from "@/domain/record";
import { collapseWhitespace } from "@/domain/text";
import { deleteRecord } from "@/services/delete-record";
import { deleteName, mergeNames, updateName } from "@/services/edit-names";
import { importPhotos } from "@/services/import-photos";
import { scheduleImportReminder } from "@/services/reminders";
import { rateRecord, setFavorite } from "@/services/update-record";
import { deleteIdea, getWishlist, moveIdea } from "@/services/wishlist";
import {
  BLANK_RECORD,
  deleteModelItem,
  findName,
  type Model,
  replaceModelName,
  restoreModelJournal,
} from "@/test/database/journal-model";
import { defineCommand, NAME_ARBITRARY, selectItem } from "@/test/database/model-command";
import { restoreArchive, saveArchive } from "@/test/support/backup";
import { buildAsset, buildImportJob } from "@/test/support/library";
import { createTestDevice, restartDevice, type TestDevice } from "@/test/support/test-device";

const indexArbitrary = fc.nat(99);
const nameArbitraries = { table: fc.constantFrom<NameTable>("salons", "tags"), index: indexArbitrary };

async function selectName({ database }: TestDevice, table: NameTable, index: number) {
  return selectItem(await database.read((transaction) => listNameUsages(transaction, table)), index);
}

async function saveModelBackup(model: Model, device: TestDevice) {
  model.backup = {
    journal: cloneDeep(pick(model, "records", "ideas", "salons", "tags")),
    archive: await saveArchive(device),
  };
  return model.backup;
}

export const JOURNAL_COMMANDS = [
  defineCommand("deleteRecord", { index: indexArbitrary }, async (model, { device }, { index }) => {
    const id = selectItem(model.records.keys(), index) ?? "unknown";
    await deleteRecord(device, id);
    deleteModelItem(model, id);
  }),

  defineCommand("deleteIdea", { index: indexArbitrary }, async (model, { device }, { index }) => {
    const id = selectItem(model.ideas.keys(), index) ?? "unknown";
    await deleteIdea(device, id);
    deleteModelItem(model, id);
  }),

  defineCommand(
    "rateRecord",
    { index: indexArbitrary, wearRating: fc.constantFrom(null, ...RATING_VALUES), favorite: fc.boolean() },
    async (model, { device }, { index, wearRating, favorite }) => {
      const [id, record] = selectItem(model.records, index) ?? ["unknown", { ...BLANK_RECORD }];
      await Promise.all([rateRecord(device, id, "wearRating", wearRating), setFavorite(device, id, favorite)]);
      Object.assign(record, { wearRating, favorite, hasReminder: record.hasReminder && wearRating === null });
    },
  ),

  defineCommand(
    "moveIdea",
    { index: indexArbitrary, pin: fc.constantFrom(...IDEA_PINS), targetIndex: fc.nat(3) },
    async (model, { device }, { index, pin, targetIndex }) => {
      const { openIdeas } = await device.database.read(getWishlist);
      const ideaId = selectItem(
        [...model.ideas].filter(([, idea]) => idea.recordId === null),
        index,
      )?.[0];
      if (ideaId !== undefined) {
        const expectedIds = openIdeas.filter((idea) => idea.pin === pin && idea.id !== ideaId).map(({ id }) => id);
        expectedIds.splice(targetIndex, 0, ideaId);
        await moveIdea(device, { ideaId, pin, index: targetIndex });
        const wishlist = await device.database.read(getWishlist);
        assert.deepEqual(
          wishlist.openIdeas.filter((idea) => idea.pin === pin).map(({ id }) => id),
          expectedIds,
        );
        model.ideas.get(ideaId)!.pin = pin;
      }
    },
  ),

  defineCommand(
    "updateName",
    { ...nameArbitraries, text: NAME_ARBITRARY },
    async (model, { device }, { table, index, text }) => {
      const row = await selectName(device, table, index);
      if (row && (findName(model, table, text) ?? row.name) !== row.name) {
        await assert.rejects(updateName(device, table, row.id, text), /already in your list/);
      } else if (row) {
        await updateName(device, table, row.id, text);
        replaceModelName(model, table, row.name, collapseWhitespace(text));
      }
    },
  ),

  defineCommand("mergeNames", nameArbitraries, async (model, { device }, { table, index }) => {
    const [source, target] = [await selectName(device, table, index), await selectName(device, table, index + 1)];
    if (source && target && source.id !== target.id) {
      await mergeNames(device, table, { sourceId: source.id, targetId: target.id });
      replaceModelName(model, table, source.name, target.name);
    }
  }),

  defineCommand("deleteName", nameArbitraries, async (model, { device }, { table, index }) => {
    const row = await selectName(device, table, index);
    if (row) {
      await deleteName(device, table, row.id);
      replaceModelName(model, table, row.name, null);
    }
  }),

  defineCommand("importPhoto", {}, async (model, { device }) => {
    const asset = buildAsset("2023-05-06T10:00");
    device.photoStorage.addSourceImage(asset.uri, { width: 3, height: 4, bytes: Buffer.from(asset.id) });
    const job = await importPhotos(device, buildImportJob(device, [asset]), {
      signal: new AbortController().signal,
      onProgress() {},
    });
    await scheduleImportReminder(device, job);
    model.records.set(job.recordIds[0]!, { ...BLANK_RECORD, photos: [asset.id], hasReminder: true });
  }),

  defineCommand("restart", {}, async (_, system) => {
    system.device = await restartDevice(system.device);
  }),

  defineCommand("saveBackup", {}, async (model, { device }) => {
    await saveModelBackup(model, device);
  }),

  defineCommand("restoreBackup", {}, async (model, { device }) => {
    const { archive, journal } = model.backup ?? (await saveModelBackup(model, device));
    await restoreArchive(device, archive);
    restoreModelJournal(model, journal);
  }),

  defineCommand("moveToNewDevice", {}, async (model, system) => {
    const archive = await saveArchive(system.device);
    system.device.connection.close();
    system.device = await createTestDevice();
    await restoreArchive(system.device, archive);
    model.recordDrafts.clear();
    model.ideaDrafts.clear();
  }),
];
