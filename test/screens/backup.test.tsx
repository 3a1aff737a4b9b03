import { act, screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { router } from "expo-router";
import { loadSettings } from "@/services/settings";
import { BACKUP_SETTINGS, buildArchive, createJournal } from "@/test/support/backup";
import { buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { advanceTimers, renderApp } from "@/test/support/render-app";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

const CONTENT = {
  records: [buildRecord({ salonName: "Studio Iris", photos: [buildPhoto({ id: "a" }), buildPhoto({ id: "b" })] })],
  ideas: [buildIdea()],
};

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function openBackupScreen(content?) {
  const app = await renderApp({ adapters: await createJournal(content) });
  await act(() => router.push("/settings/backup"));
  await screen.findByText("Good to know");
  return app;
}

/** Starts a backup that waits at its first photo until `resumeBackup` is called. */
async function startPausedBackup() {
  const app = await openBackupScreen(CONTENT);
  let resolveRead;
  const promise = new Promise<Uint8Array>((resolve) => (resolveRead = resolve));
  jest.spyOn(app.adapters.photoStorage, "readFile").mockReturnValueOnce(promise);
  await pressControl("Save a backup");
  await screen.findByText("1 of 2 photos");
  return { ...app, resumeBackup: () => act(async () => resolveRead(new Uint8Array(1))) };
}

describe("saving", () => {
  test("the screen says that the file is not encrypted and goes where its folder is kept", async () => {
    await openBackupScreen(CONTENT);
    await expectText("The file isn’t encrypted");
    await expectText(/The file goes wherever that folder is kept/);
  });

  test("the result names the content and the file", async () => {
    await openBackupScreen(CONTENT);
    await pressControl("Save a backup");
    await expectText("1 manicure, 1 idea and 2 photos, all in one file.");
    await expectText("topcoat-backup-2025-03-10-120000.zip");
  });

  test("the date of the last backup survives a restart", async () => {
    const app = await openBackupScreen(CONTENT);
    await pressControl("Save a backup");
    await pressControl("Done");
    await app.restart("/settings/backup");
    expect(await screen.findByRole("heading", { name: "March 10, 2025" })).toBeOnTheScreen();
  });

  test("the result reports a photo that was already missing", async () => {
    const { adapters } = await openBackupScreen(CONTENT);
    await adapters.photoStorage.deleteFile("a.jpg");
    await pressControl("Save a backup");
    await expectText("1 photo left out");
  });

  test("a failed backup names the cause and does not count as the last backup", async () => {
    const { adapters } = await openBackupScreen(CONTENT);
    adapters.backupStorage.setAvailableBytes(0);
    await pressControl("Save a backup");
    await expectText(/There isn’t enough space in that folder/);
    await pressControl("Close");
    await expectText("No backup yet");
  });

  test("the screen stays awake while a backup runs", async () => {
    await startPausedBackup();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  test("Cancel stops the backup and leaves no file", async () => {
    const { adapters, resumeBackup } = await startPausedBackup();
    await pressControl("Cancel");
    await resumeBackup();
    await expectText("Backup stopped");
    expect(adapters.backupStorage.files.size).toBe(0);
  });

  test("Back asks before stopping, and declining lets the backup finish", async () => {
    const { adapters, resumeBackup } = await startPausedBackup();
    await pressControl("Back");
    await resumeBackup();
    await expectText("Backup saved");
    expect(adapters.dialogs.requests).toMatchObject([{ title: "Stop this backup?" }]);
  });
});

describe("restoring", () => {
  async function restoreContent(journalContent?) {
    const archive = await buildArchive(CONTENT);
    const app = await openBackupScreen(journalContent);
    app.adapters.backupStorage.queueFile(archive);
    await pressControl("Restore from a backup");
    return app;
  }

  test("the Journal shows the restored record", async () => {
    await restoreContent();
    await pressControl("Open my journal");
    expect(await screen.findByRole("button", { name: "March 1, 2025, Studio Iris" })).toBeOnTheScreen();
  });

  test("an empty journal takes the backup's settings", async () => {
    const { adapters } = await restoreContent();
    await screen.findByText("Journal restored");
    expect(await loadSettings(adapters)).toMatchObject(BACKUP_SETTINGS);
  });

  test("a backup that the journal already has adds nothing", async () => {
    await restoreContent(CONTENT);
    await expectText("Nothing to add");
  });

  test("a refused file gets a message that names the cause", async () => {
    const { adapters } = await openBackupScreen();
    adapters.backupStorage.queueFile(new TextEncoder().encode("Shopping list"));
    await pressControl("Restore from a backup");
    await expectText(/This file isn’t a Topcoat backup.*Your journal hasn’t changed/s);
  });

  test("closing the file picker returns to the overview", async () => {
    await openBackupScreen();
    await pressControl("Restore from a backup");
    await advanceTimers();
    expect(screen.getByRole("button", { name: "Restore from a backup" })).toBeEnabled();
  });
});
