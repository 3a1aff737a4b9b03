import type { PhotoPicker, PickedImage } from "@/adapters/photo-picker";

/** Each request takes the next queued result. With an empty queue, the user cancels. */
export interface ScriptedPhotoPicker extends PhotoPicker {
  /** The result is not cut to `selectionLimit`, which older Android pickers ignore. An error rejects the request. */
  queueLibraryResult(result: PickedImage[] | Error): void;
  queueCameraResult(result: PickedImage[] | "denied" | Error): void;
  /** Sets the result that arrived after Android destroyed the activity. */
  setPendingImages(images: PickedImage[]): void;
  /** The `selectionLimit` of each library request so far. */
  selectionLimits: number[];
  releasedUris: string[];
}

function takeNextResult<Result>(queue: (Result | Error)[]): Result | [] {
  const result = queue.shift() ?? [];
  if (result instanceof Error) {
    throw result;
  }
  return result;
}

export function createScriptedPhotoPicker(): ScriptedPhotoPicker {
  const libraryResults: (PickedImage[] | Error)[] = [];
  const cameraResults: (PickedImage[] | "denied" | Error)[] = [];
  const pendingImages: PickedImage[] = [];
  const selectionLimits: number[] = [];
  const releasedUris: string[] = [];
  return {
    selectionLimits,
    releasedUris,
    async pickFromLibrary(selectionLimit) {
      selectionLimits.push(selectionLimit);
      return takeNextResult(libraryResults);
    },
    takePhoto: async () => takeNextResult(cameraResults),
    getPendingImages: async () => pendingImages.splice(0),
    async releaseImage({ uri }) {
      releasedUris.push(uri);
    },
    queueLibraryResult: (result) => libraryResults.push(result),
    queueCameraResult: (result) => cameraResults.push(result),
    setPendingImages: (images) => pendingImages.splice(0, pendingImages.length, ...images),
  };
}
