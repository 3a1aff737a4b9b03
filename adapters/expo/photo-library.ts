import {
  addListener,
  AssetField,
  type AssetMetadata,
  getPermissionsAsync,
  MediaType,
  type PermissionResponse,
  PermissionStatus,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from "expo-media-library";
import type { LibraryPermission, PhotoLibrary } from "@/adapters/photo-library";
import type { LibraryAsset } from "@/domain/library-asset";

/** A time outside this range is corrupt metadata, such as microseconds stored as milliseconds. */
const MIN_CREATION_TIME = Date.UTC(1800, 0);
const MAX_CREATION_TIME = Date.UTC(9999, 0);

export const expoPhotoLibrary: PhotoLibrary = {
  getPermission: async () => mapPermission(await getPermissionsAsync(false, ["photo"])),
  requestPermission: async () => mapPermission(await requestPermissionsAsync(false, ["photo"])),
  // The default also asks for videos, which throws on Android because the manifest does not declare them.
  presentAccessPicker: () => presentPermissionsPicker(["photo"]),
  async listAssets({ offset, limit, timeRange }) {
    const query = createImageQuery({ ascending: false }).offset(offset).limit(limit);
    if (timeRange) {
      query.gte(AssetField.CREATION_TIME, timeRange.start).lt(AssetField.CREATION_TIME, timeRange.end);
    }
    // The getters of an `Asset` can download the original from iCloud. The metadata never does.
    return (await query.exeForMetadata()).map(mapAsset);
  },
  async getOldestCreationTime() {
    const query = createImageQuery({ ascending: true }).gt(AssetField.CREATION_TIME, 0).limit(1);
    return (await query.exeForMetadata()).map(mapAsset)[0]?.creationTime ?? null;
  },
  subscribe(listener) {
    const subscription = addListener(() => listener());
    return () => subscription.remove();
  },
};

/** A `Query` mutates itself, so each request needs a new one. */
function createImageQuery({ ascending }: { ascending: boolean }): Query {
  return new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE).orderBy({ key: AssetField.CREATION_TIME, ascending });
}

function mapPermission({ granted, status, accessPrivileges }: PermissionResponse): LibraryPermission {
  if (granted) {
    return accessPrivileges === "limited" ? "limited" : "granted";
  }
  return status === PermissionStatus.UNDETERMINED ? "undetermined" : "denied";
}

/** The id is a `ph://` or `content://` URI, which expo-image and the manipulator load directly. */
function mapAsset({ id, creationTime }: AssetMetadata): LibraryAsset {
  const isValid = !!creationTime && creationTime > MIN_CREATION_TIME && creationTime < MAX_CREATION_TIME;
  return { id, uri: id, creationTime: isValid ? creationTime : null };
}
