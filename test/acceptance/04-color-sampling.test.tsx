import { getRecord } from "@/db/record-queries";
import { buildColor, buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { buildIccProfile, buildIccSegments, insertSegments } from "@/test/support/icc-fixtures";
import { encodeJpeg, getChannelError } from "@/test/support/jpeg-fixtures";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { layOutViewport, tapSamplerPhoto } from "@/test/support/sampler";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const PHOTO_SIZE = { width: 150, height: 200 };
const RED = "#FF0000";
const RED_IN_DISPLAY_P3 = "#EA3323";
const RED_AREA_CENTER = { x: 220, y: 300 };
const MAX_CHANNEL_ERROR = 8;

/** Returns a skin-colored photo with one solid area under `RED_AREA_CENTER`. */
function encodePhoto(areaHex) {
  return encodeJpeg(PHOTO_SIZE, (x, y) => (Math.abs(x - 110) < 20 && Math.abs(y - 150) < 20 ? areaHex : "#E0B8A0"));
}

async function openEditor(jpeg, colors = []) {
  const adapters = await createTestAdapters();
  const photo = buildPhoto(PHOTO_SIZE);
  await adapters.photoStorage.writeFile(photo.fileName, jpeg);
  await seedRecords(adapters, [buildRecord({ id: "record", photos: [photo], colors })]);
  await renderApp({ adapters, initialUrl: "/editor?recordId=record" });
  return adapters;
}

async function sampleRedArea(confirmLabel) {
  await pressControl("Pick a shade from a photo");
  await layOutViewport();
  await tapSamplerPhoto(RED_AREA_CENTER);
  await pressControl(confirmLabel);
}

async function saveAndReadColors({ database }) {
  await pressControl("Save");
  await advanceTimers();
  return (await database.read((transaction) => getRecord(transaction, "record"))).colors;
}

test.each([
  ["an sRGB", () => encodePhoto(RED)],
  ["a Display P3", () => insertSegments(encodePhoto(RED_IN_DISPLAY_P3), buildIccSegments(buildIccProfile()))],
])("a tap on the red area of %s photo adds a color within 8 per channel", async (_, createJpeg) => {
  const adapters = await openEditor(createJpeg());
  await sampleRedArea("Add color");
  const colors = await saveAndReadColors(adapters);
  expect(colors).toHaveLength(1);
  expect(getChannelError(colors[0].hex, RED)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
});

test("a sample replaces the swatch of an existing color and keeps its code", async () => {
  const color = buildColor({ code: "N-214", hex: "#14405C" });
  const adapters = await openEditor(encodePhoto(RED), [color]);
  await pressControl(/^N-214/);
  await sampleRedArea("Use this shade");
  await pressControl("Save color");
  const colors = await saveAndReadColors(adapters);
  expect(colors).toEqual([{ ...color, hex: expect.any(String) }]);
  expect(getChannelError(colors[0].hex, RED)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
});
