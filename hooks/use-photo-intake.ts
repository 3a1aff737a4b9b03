import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { PickedImage } from "@/adapters/photo-picker";
import { getUserMessage } from "@/domain/errors";
import { formatPhotoLimitMessage } from "@/domain/field-schemas";
import type { Photo } from "@/domain/photo";
import { useAdapters } from "@/hooks/use-adapters";
import { assertDiskSpace } from "@/services/disk-space";
import { storePickedImages } from "@/services/store-picked-images";

type PhotoSource = "camera" | "library" | "pending";

type IntakeFailure = { reason: "camera-denied" } | { reason: "limit" | "error"; message: string };

interface PhotoIntakeOptions {
  photoCount: number;
  maxPhotoCount: number;
  /** Collects, on mount, the result of a picker during which Android destroyed the activity. */
  collectsPendingImages: boolean;
  /** Awaited before a picker opens, since the process can end while it is open. */
  onBeforePick: () => Promise<void>;
  /** Called for each photo of a selection without a render in between, so it must update state functionally. */
  onPhotoStored: (photo: Photo) => void;
}

export interface PhotoIntake {
  /** True from the request until its last image is stored. */
  isBusy: boolean;
  /** The number of chosen images that are not stored yet. */
  pendingCount: number;
  failure: IntakeFailure | null;
  addPhotos: (source: PhotoSource) => void;
  /** Resolves when no request is active: to false when the request that it waited for lost an image. */
  waitForPhotos: () => Promise<boolean>;
}

/** Turns the results of the camera and the photo library into stored photos, one request at a time. */
export function usePhotoIntake(options: PhotoIntakeOptions): PhotoIntake {
  const { photoCount, maxPhotoCount, collectsPendingImages, onBeforePick, onPhotoStored } = options;
  const adapters = useAdapters();
  const [isBusy, setIsBusy] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState<IntakeFailure | null>(null);
  const activeRequest = useRef<{ result: Promise<boolean>; controller: AbortController }>(null);
  const freeSlotCount = maxPhotoCount - photoCount;

  async function pickImages(source: PhotoSource): Promise<PickedImage[] | "denied"> {
    const { photoPicker } = adapters;
    if (source === "pending") {
      return photoPicker.getPendingImages();
    }
    // A camera shot exists only as a temporary file, so the lack of space is reported before it is taken.
    assertDiskSpace(adapters);
    await onBeforePick();
    return source === "camera" ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(freeSlotCount);
  }

  async function runRequest(source: PhotoSource, signal: AbortSignal): Promise<IntakeFailure | null> {
    const limitFailure = { reason: "limit", message: formatPhotoLimitMessage(maxPhotoCount) } as const;
    if (freeSlotCount <= 0 && source !== "pending") {
      return limitFailure;
    }
    const images = await pickImages(source);
    if (images === "denied") {
      return { reason: "camera-denied" };
    }
    setPendingCount(Math.min(images.length, freeSlotCount));
    const message = await storePickedImages(adapters, images, {
      maxCount: freeSlotCount,
      signal,
      onImageSettled(photo) {
        if (photo !== null) {
          onPhotoStored(photo);
        }
        setPendingCount((count) => count - 1);
      },
    });
    if (message !== null) {
      return { reason: "error", message };
    }
    return images.length > freeSlotCount ? limitFailure : null;
  }

  function addPhotos(source: PhotoSource): void {
    if (activeRequest.current !== null) {
      return;
    }
    setIsBusy(true);
    setFailure(null);
    const controller = new AbortController();
    const result = runRequest(source, controller.signal)
      .catch((error: unknown): IntakeFailure => {
        const fallbackMessage = source === "camera" ? "The camera didn’t open." : "Those photos couldn’t be opened.";
        return { reason: "error", message: getUserMessage(error, `${fallbackMessage} Try again.`) };
      })
      .then((requestFailure) => {
        activeRequest.current = null;
        setIsBusy(false);
        setFailure(requestFailure);
        return requestFailure === null && !controller.signal.aborted;
      });
    activeRequest.current = { result, controller };
  }

  const collectPendingImages = useEffectEvent(() => collectsPendingImages && addPhotos("pending"));
  useEffect(() => {
    collectPendingImages();
    return () => activeRequest.current?.controller.abort();
  }, []);

  return {
    isBusy,
    pendingCount,
    failure: failure?.reason === "limit" && freeSlotCount > 0 ? null : failure,
    addPhotos,
    waitForPhotos: () => activeRequest.current?.result ?? Promise.resolve(true),
  };
}
