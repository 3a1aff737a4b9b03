import { createDatabase } from "@/db/database";
import { listNames, resolveNames } from "@/db/names";
import { openSqlJsConnection } from "@/test/support/sql-js-connection";

async function openDatabase() {
  const database = createDatabase(() => openSqlJsConnection());
  await database.open();
  return database;
}

const insertTag = (name) => (transaction) => resolveNames(transaction, "tags", [name]);
const listTags = (transaction) => listNames(transaction, "tags");

async function insertTagAndFail(transaction) {
  await insertTag("Discarded")(transaction);
  throw new Error("operation failed");
}

test("a second open keeps the stored rows", async () => {
  const database = await openDatabase();
  await database.write(insertTag("Wedding"));
  await database.open();
  expect(await database.read(listTags)).toEqual(["Wedding"]);
});

test("open succeeds after a failed connection attempt", async () => {
  const openConnection = jest.fn(() => openSqlJsConnection()).mockRejectedValueOnce(new Error("locked"));
  const database = createDatabase(openConnection);
  await expect(database.open()).rejects.toThrow("locked");
  await database.open();
  expect(await database.read(listTags)).toEqual([]);
});

test("a database from a newer version is refused and left untouched", async () => {
  const connection = await openSqlJsConnection();
  await connection.executeScript("CREATE TABLE future (id); PRAGMA user_version = 999");
  const originalBytes = connection.exportBytes();
  await expect(createDatabase(async () => connection).open()).rejects.toThrow("newer version of Topcoat");
  expect(connection.exportBytes()).toEqual(originalBytes);
});

test("a failed write is rolled back without affecting a concurrent write", async () => {
  const database = await openDatabase();
  await Promise.allSettled([database.write(insertTagAndFail), database.write(insertTag("Committed"))]);
  expect(await database.read(listTags)).toEqual(["Committed"]);
});

test("a retried write succeeds after a rollback has failed", async () => {
  const connection = await openSqlJsConnection();
  const database = createDatabase(async () => connection);
  await database.open();
  const failRollback = (transaction) => {
    jest.spyOn(connection, "executeScript").mockRejectedValueOnce(new Error("out of memory"));
    return insertTagAndFail(transaction);
  };
  await Promise.allSettled([database.write(failRollback), database.write(insertTag("Wedding"))]);

  await database.write(insertTag("Wedding"));

  expect(await database.read(listTags)).toEqual(["Wedding"]);
});

test("a write notifies subscribers of the new revision", async () => {
  const database = await openDatabase();
  const revisions = [];
  database.subscribe(() => revisions.push(database.getRevision()));
  await database.write(insertTag("Wedding"));
  expect(revisions).toEqual([1]);
});

test("a failed write keeps the revision", async () => {
  const database = await openDatabase();
  await expect(database.write(insertTagAndFail)).rejects.toThrow("operation failed");
  expect(database.getRevision()).toBe(0);
});

test("a draft write keeps the revision", async () => {
  const database = await openDatabase();
  await database.writeDraft(insertTag("Wedding"));
  expect(database.getRevision()).toBe(0);
});
