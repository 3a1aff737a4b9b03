import type { PickedImage } from "@/adapters/photo-picker";
import type { ManicureRecord } from "@/domain/record";
import { buildPickedImage, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { readRecords } from "@/test/support/drafts";
import { advanceTimers, type RenderedApp, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

/** Stores `records`, then opens the Record Editor with the route parameters in `query`. */
export async function renderEditor(records: ManicureRecord[] = [], query = ""): Promise<RenderedApp> {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, records);
  const app = await renderApp({ adapters, initialUrl: `/editor${query}` });
  await advanceTimers();
  return app;
}

/** Opens the Record Editor on a stored record that has the id "record" and `fields`. */
export function renderEdit(fields: Partial<ManicureRecord> = {}): Promise<RenderedApp> {
  return renderEditor([buildRecord({ id: "record", ...fields })], "?recordId=record");
}

export async function addLibraryPhotos(
  adapters: TestAdapters,
  images: PickedImage[] = [buildPickedImage(adapters)],
): Promise<void> {
  adapters.photoPicker.queueLibraryResult(images);
  await pressControl("Library");
}

/** Presses Save and returns the stored record with the newest date. */
export async function saveAndReadRecord(adapters: TestAdapters): Promise<ManicureRecord | undefined> {
  await pressControl("Save");
  return (await readRecords(adapters))[0];
}
