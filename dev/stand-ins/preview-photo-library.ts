import memoize from "lodash-es/memoize";
import type { Adapters } from "@/adapters/adapters";
import type { PhotoLibrary } from "@/adapters/photo-library";
import { getRandomLook } from "@/dev/demo/demo-looks";
import { type DemoAsset, listLargeLibraryAssets, listSmallLibraryAssets } from "@/dev/demo/library-assets";
import { renderLook } from "@/dev/demo/render-look";
import { getPreviewParameters, updatePreviewParameters } from "@/dev/preview-parameters";
import { alertDialogs } from "@/dev/stand-ins/alert-dialogs";
import { createMemoryPhotoLibrary } from "@/dev/stand-ins/memory-photo-library";

const PHOTO_SIZE = { width: 720, height: 720 };
const UNREADABLE_URI = "data:image/jpeg;base64,";
/** Limited access starts with this many photos, and each use of the access picker adds as many. */
const ACCESS_STEP = 5;

const getLookUri = memoize(async (lookSeed: number): Promise<string> => {
  const bytes = await renderLook(getRandomLook(lookSeed), PHOTO_SIZE);
  return URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
});

function requestAccess(message: string): Promise<boolean> {
  const labels = { confirmLabel: "Allow", cancelLabel: "Don’t Allow" };
  return alertDialogs.requestConfirmation({ title: "Photo Library", message, ...labels, isDestructive: false });
}

/** Returns a library that follows `libraryPermission` and `librarySize`, and draws a photo when a page contains it. */
export function createPreviewPhotoLibrary(clock: Adapters["clock"]): PhotoLibrary {
  const library = createMemoryPhotoLibrary();
  let limitedAssetCount = ACCESS_STEP;
  let lookSeeds = new Map<string, DemoAsset["lookSeed"]>();

  function updateAccessibleAssets(): void {
    const { librarySize, libraryPermission } = getPreviewParameters();
    const listAssets = librarySize === "large" ? listLargeLibraryAssets : listSmallLibraryAssets;
    const allAssets = librarySize === "empty" ? [] : listAssets(clock.getCurrentTime());
    const assets = libraryPermission === "limited" ? allAssets.slice(0, limitedAssetCount) : allAssets;
    lookSeeds = new Map(assets.map(({ id, lookSeed }) => [id, lookSeed]));
    library.setAssets(assets.map(({ id, creationTime }) => ({ id, creationTime, uri: UNREADABLE_URI })));
  }

  return {
    ...library,
    async getPermission() {
      // The screen reads the permission first, and again after the settings stand-in has changed it.
      updateAccessibleAssets();
      return getPreviewParameters().libraryPermission;
    },
    async requestPermission() {
      const isAllowed = await requestAccess("Allow Topcoat to access your photos?");
      updatePreviewParameters({ libraryPermission: isAllowed ? "granted" : "denied" });
      return getPreviewParameters().libraryPermission;
    },
    async presentAccessPicker() {
      if (await requestAccess(`Allow Topcoat to access ${ACCESS_STEP} more photos?`)) {
        limitedAssetCount += ACCESS_STEP;
        updateAccessibleAssets();
      }
    },
    async listAssets(query) {
      const assets = await library.listAssets(query);
      return Promise.all(
        assets.map(async (asset) => {
          const lookSeed = lookSeeds.get(asset.id) ?? null;
          return lookSeed === null ? asset : { ...asset, uri: await getLookUri(lookSeed) };
        }),
      );
    },
  };
}
