import { screen, userEvent } from "@testing-library/react-native";
import { buildColor, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { getNailLabels } from "@/test/support/nail-map";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const EXPECTED_NAIL_LABELS = [
  "Left pinky, Color A",
  "Left ring finger, Color B, gems at base",
  "Left middle finger, Color A",
  "Left index finger, Color A",
  "Left thumb, Color A",
  "Right thumb, Color A",
  "Right index finger, Color A",
  "Right middle finger, Color A",
  "Right ring finger, Color B, gems at base",
  "Right pinky, Color A",
];

const pressRadio = (name) => pressControl(name, "radio");

/** Gives the ring fingers color B and a note, and the other nails color A. Ends on Record Detail. */
async function saveAccentNails() {
  const adapters = await createTestAdapters();
  const colors = [buildColor({ code: "Color A", hex: "#14405C" }), buildColor({ code: "Color B", hex: "#D99A2B" })];
  await seedRecords(adapters, [buildRecord({ id: "record", colors })]);
  await renderApp({ adapters, initialUrl: "/record/record" });
  await pressControl("Edit");
  await pressControl(/^Nails/);
  await pressRadio("Color A");
  await pressControl("Apply to all");
  await pressRadio(/^Left ring finger/);
  await pressRadio("Color B");
  await userEvent.paste(screen.getByLabelText("Nail note"), "gems at base");
  await pressControl("Mirror hands");
  await pressControl("Done");
  await pressControl("Save");
  await screen.findByRole("heading", { name: "March 1, 2025" });
}

test("Record Detail shows color B and the note only on the ring fingers", async () => {
  await saveAccentNails();

  expect(await screen.findByLabelText("Ring fingers: gems at base")).toBeOnTheScreen();
  expect(getNailLabels()).toEqual(EXPECTED_NAIL_LABELS);
});

test("Salon View shows color B and the note only on the ring fingers", async () => {
  await saveAccentNails();

  await pressControl("Salon View");

  expect(await screen.findByLabelText("Color B, Ring fingers")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ring fingers: gems at base")).toBeOnTheScreen();
  expect(getNailLabels()).toEqual(EXPECTED_NAIL_LABELS);
});
