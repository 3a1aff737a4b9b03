import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import range from "lodash-es/range";

/** A library photo before it is drawn. A null `lookSeed` marks a photo that cannot be decoded. */
export interface DemoAsset {
  id: string;
  creationTime: number | null;
  lookSeed: number | null;
}

/** Photos share this many drawings, which bounds the drawing time for a library of any size. */
const LOOK_COUNT = 20;
const LARGE_ASSET_COUNT = 50_000;
const LARGE_INTERVAL = 100 * millisecondsInMinute;
/** The age in days of each recent photo. Equal values are photos from one day. */
const RECENT_AGES = [2, 2, 2, 9, 16, 23, 30, 30, 37, 44, 51, 58, 65, 72, 79, 86];
const UNREADABLE_INDEX = 8;
const FIXED_TIMES = [
  ...[28, 21, 21, 14, 7, 2].map((day) => new Date(2024, 5, day, 15)),
  new Date(2023, 4, 27, 16),
  new Date(2023, 4, 6, 11),
  ...[22, 15, 1].map((day) => new Date(2023, 3, day, 15)),
  ...[30, 17, 3].map((day) => new Date(2021, 11, day, 15)),
].map(Number);

function createAssets(creationTimes: readonly (number | null)[]): DemoAsset[] {
  return creationTimes.map((creationTime, index) => ({
    id: `demo-asset-${index}`,
    creationTime,
    lookSeed: index === UNREADABLE_INDEX ? null : index % LOOK_COUNT,
  }));
}

/** Returns recent photos, older ones back to 2021 with exactly two in May 2023, and an undated one. */
export function listSmallLibraryAssets(currentTime: Date): DemoAsset[] {
  const noon = startOfDay(currentTime).getTime() + millisecondsInDay / 2;
  const recentTimes = RECENT_AGES.map((age, index) => noon - age * millisecondsInDay - index * millisecondsInMinute);
  return createAssets([...recentTimes, ...FIXED_TIMES, null]);
}

/** Returns about 440 photos a month for over nine years, and an undated one. */
export function listLargeLibraryAssets(currentTime: Date): DemoAsset[] {
  const newestTime = startOfDay(currentTime).getTime();
  return createAssets([...range(LARGE_ASSET_COUNT - 1).map((index) => newestTime - index * LARGE_INTERVAL), null]);
}
