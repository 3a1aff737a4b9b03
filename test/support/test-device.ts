import { addDays } from "date-fns/addDays";
import { createDatabase } from "@/db/database";
import { deleteOrphanedFiles } from "@/services/photo-cleanup";
import { reconcileReminders } from "@/services/reminders";
import { openSqlJsConnection, type SqlJsConnection } from "@/test/support/sql-js-connection";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

/** The adapters of one process, with the connection that holds its database file. */
export interface TestDevice extends TestAdapters {
  connection: SqlJsConnection;
}

async function openDatabase(fileBytes?: Uint8Array) {
  const connection = await openSqlJsConnection(fileBytes);
  const database = createDatabase(async () => connection);
  await database.open();
  return { connection, database };
}

/** Returns a device with no photo and a database that is empty or holds `databaseBytes`. Runs no launch task. */
export async function openDevice(databaseBytes?: Uint8Array): Promise<TestDevice> {
  const { connection, database } = await openDatabase(databaseBytes);
  return { ...(await createTestAdapters({ database })), connection };
}

/** Returns an empty device after its first launch. */
export async function createTestDevice(): Promise<TestDevice> {
  const device = await openDevice();
  await deleteOrphanedFiles(device);
  return device;
}

/** Returns an independent device with the database, files and reminders of `source`, which must not be used again except to clone it. */
export async function cloneDevice(source: TestDevice): Promise<TestDevice> {
  const device = await openDevice(source.connection.exportBytes());
  for (const fileName of source.photoStorage.getFileNames()) {
    await device.photoStorage.writeFile(fileName, await source.photoStorage.readFile(fileName));
  }
  for (const [recordId, fireAt] of source.reminderScheduler.pendingReminders) {
    await device.reminderScheduler.schedule(recordId, fireAt);
  }
  return device;
}

/** Ends the process of `device`, and launches a new one on the same database bytes, files and reminders. */
export async function restartDevice(device: TestDevice): Promise<TestDevice> {
  // SQLite rolls back an open transaction when the next process opens the file. sql.js refuses to export during one.
  await device.connection.executeScript("ROLLBACK").catch(() => undefined);
  const newDevice = { ...device, ...(await openDatabase(device.connection.exportBytes())) };
  device.connection.close();
  await runLaunchTasks(newDevice);
  return newDevice;
}

/** Runs the tasks of a launch, with the cleanup at a time when every orphaned file is old enough to be deleted. */
export async function runLaunchTasks(device: TestDevice): Promise<void> {
  await deleteOrphanedFiles({ ...device, clock: { getCurrentTime: () => addDays(device.clock.getCurrentTime(), 2) } });
  await reconcileReminders(device);
}
