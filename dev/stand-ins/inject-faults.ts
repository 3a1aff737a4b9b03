import type { Adapters } from "@/adapters/adapters";
import type { Database } from "@/adapters/database";
import type { PhotoStorage } from "@/adapters/photo-storage";
import { getPreviewParameters } from "@/dev/preview-parameters";

type FaultParameter = "launchState" | "databaseState" | "photoStorageState";

/** Runs `operation`, unless the current value of `parameter` makes it reject or never settle. */
function runWithFault<Result>(parameter: FaultParameter, operation: () => Promise<Result>): Promise<Result> {
  const state = getPreviewParameters()[parameter];
  if (state === "failing") {
    return Promise.reject(new Error(`I/O error: ${parameter} is failing`));
  }
  return state === "stalled" ? new Promise(() => undefined) : operation();
}

function wrapDatabase(database: Database): Database {
  return {
    ...database,
    open: () => runWithFault("launchState", () => database.open()),
    read: (operation) => runWithFault("databaseState", () => database.read(operation)),
    write: (operation) => runWithFault("databaseState", () => database.write(operation)),
  };
}

function wrapPhotoStorage(storage: PhotoStorage): PhotoStorage {
  return {
    ...storage,
    // No file has the empty name, so its URI fails to load.
    getUri: (fileName) => storage.getUri(getPreviewParameters().photoStorageState === "failing" ? "" : fileName),
    readFile: (fileName) => runWithFault("photoStorageState", () => storage.readFile(fileName)),
    encodeImage: (...parameters) => runWithFault("photoStorageState", () => storage.encodeImage(...parameters)),
  };
}

/** Returns `adapters` with a database and a photo storage that stall or fail as the preview's parameters say. */
export function injectFaults(adapters: Adapters): Adapters {
  return {
    ...adapters,
    database: wrapDatabase(adapters.database),
    photoStorage: wrapPhotoStorage(adapters.photoStorage),
  };
}
