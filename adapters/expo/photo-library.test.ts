import { getPermissionsAsync, presentPermissionsPicker, requestPermissionsAsync } from "expo-media-library";
import { expoPhotoLibrary } from "@/adapters/expo/photo-library";

type Row = { id: string; mediaType: string; creationTime: number | null };

let mockRows: Row[] = [];

/** Like the native class, it mutates itself, includes videos and sorts ascending by default, with nulls lowest. */
class MockQuery {
  rows = [...mockRows];
  start = 0;
  count = Infinity;
  filterRows = (isMatch: (row: Row) => boolean) => Object.assign(this, { rows: this.rows.filter(isMatch) });
  eq = (field: keyof Row, value: string) => this.filterRows((row) => row[field] === value);
  gt = (field: "creationTime", value: number) => this.filterRows((row) => (row[field] ?? NaN) > value);
  gte = (field: "creationTime", value: number) => this.filterRows((row) => (row[field] ?? NaN) >= value);
  lt = (field: "creationTime", value: number) => this.filterRows((row) => (row[field] ?? NaN) < value);
  offset = (start: number) => Object.assign(this, { start });
  limit = (count: number) => Object.assign(this, { count });
  orderBy({ key, ascending = true }: { key: "creationTime"; ascending?: boolean }) {
    this.rows.sort((first, second) => ((first[key] ?? -1) - (second[key] ?? -1)) * (ascending ? 1 : -1));
    return this;
  }
  exeForMetadata = async () => this.rows.slice(this.start, this.start + this.count);
}

jest.mock("expo-media-library", () => ({
  ...jest.requireActual("expo-media-library"),
  Query: function createQuery() {
    return new MockQuery();
  },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  presentPermissionsPicker: jest.fn(),
}));

beforeEach(() => {
  mockRows = [
    { id: "ph://undated", mediaType: "image", creationTime: null },
    { id: "ph://oldest", mediaType: "image", creationTime: 1000 },
    { id: "ph://video", mediaType: "video", creationTime: 500 },
    { id: "ph://newest", mediaType: "image", creationTime: 3000 },
    { id: "content://media/external/images/media/7", mediaType: "image", creationTime: 2000 },
  ];
});

test("pages hold images newest first, with the id as the URI", async () => {
  const pages = [
    await expoPhotoLibrary.listAssets({ offset: 0, limit: 3 }),
    await expoPhotoLibrary.listAssets({ offset: 3, limit: 3 }),
  ];

  expect(pages.map((page) => page.map((asset) => asset.uri))).toEqual([
    ["ph://newest", "content://media/external/images/media/7", "ph://oldest"],
    ["ph://undated"],
  ]);
});

test("a time range includes its start and excludes its end", async () => {
  const assets = await expoPhotoLibrary.listAssets({ offset: 0, limit: 9, timeRange: { start: 1000, end: 2000 } });

  expect(assets).toEqual([{ id: "ph://oldest", uri: "ph://oldest", creationTime: 1000 }]);
});

test("the oldest creation time ignores videos and undated images", async () => {
  expect(await expoPhotoLibrary.getOldestCreationTime()).toBe(1000);
});

test.each([null, 0, 1_683_367_200_000_000, -62_135_769_600_000])(
  "a creation time of %p is unknown",
  async (creationTime) => {
    mockRows = [{ id: "ph://a", mediaType: "image", creationTime }];

    expect(await expoPhotoLibrary.listAssets({ offset: 0, limit: 1 })).toMatchObject([{ creationTime: null }]);
  },
);

test.each([
  [{ granted: true, status: "granted", accessPrivileges: "all" }, "granted"],
  [{ granted: true, status: "granted" }, "granted"],
  [{ granted: true, status: "granted", accessPrivileges: "limited" }, "limited"],
  [{ granted: false, status: "undetermined", accessPrivileges: "none" }, "undetermined"],
  [{ granted: false, status: "denied", accessPrivileges: "none" }, "denied"],
])("the response %j is %s", async (response, expectedPermission) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await expoPhotoLibrary.getPermission()).toBe(expectedPermission);
});

test("every permission call asks for read access to photos only", async () => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue({});
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({});

  await Promise.all([
    expoPhotoLibrary.getPermission(),
    expoPhotoLibrary.requestPermission(),
    expoPhotoLibrary.presentAccessPicker(),
  ]);

  expect(getPermissionsAsync).toHaveBeenCalledWith(false, ["photo"]);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ["photo"]);
  expect(presentPermissionsPicker).toHaveBeenCalledWith(["photo"]);
});
