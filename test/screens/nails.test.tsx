import { fireEvent, screen } from "@testing-library/react-native";
import { createRecordDraft } from "@/domain/record-draft";
import { useRecordDraftStore } from "@/store/record-draft";
import { buildColor, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { getNailLabels } from "@/test/support/nail-map";
import { renderApp } from "@/test/support/render-app";

const NAVY = buildColor({ code: "Navy" });
const PINKY_NAIL = { hand: "left", finger: "pinky", colorId: NAVY.id, note: "Gems" };

/** Opens the sheet, in which the left pinky is selected, on a draft with the color Navy. */
async function renderSheet(fields = {}) {
  useRecordDraftStore.setState({ draft: createRecordDraft("new", buildRecord({ colors: [NAVY], ...fields }), ".") });
  const app = await renderApp({ initialUrl: "/nails" });
  await screen.findByRole("heading", { name: "Left pinky" });
  return app;
}

const pressRadio = (name) => pressControl(name, "radio");
const changeNote = (text) => fireEvent.changeText(screen.getByLabelText("Nail note"), text);
const getSetNailLabels = () => getNailLabels().filter((label) => !label.endsWith("no color"));

describe("one nail", () => {
  test("a color goes on the tapped nail only", async () => {
    await renderSheet();
    await pressRadio(/^Right thumb/);
    await pressRadio("Navy");
    expect(getSetNailLabels()).toEqual(["Right thumb, Navy"]);
  });

  test("No color clears the color and keeps the note", async () => {
    await renderSheet({ nails: [PINKY_NAIL] });
    await pressRadio("No color");
    expect(getSetNailLabels()).toEqual(["Left pinky, no color, Gems"]);
  });

  test("an arrow selects the adjacent nail", async () => {
    await renderSheet();
    await pressControl("Next nail");
    expect(screen.getByRole("radio", { name: /^Left ring finger/ })).toBeChecked();
  });

  test.each([
    ["New color", "/color"],
    ["From photo", "/sampler"],
  ])("without colors, %j opens %s", async (name, expectedPathname) => {
    const app = await renderSheet({ colors: [] });
    await pressControl(name);
    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe("note", () => {
  test("120 emoji count as 120 / 120, without an error", async () => {
    await renderSheet();
    await changeNote("💅🏽".repeat(120));
    expect(screen.getByText("120 / 120", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("longer pasted text is cut, with a message that names the limit", async () => {
    await renderSheet();
    await changeNote("💅🏽".repeat(130));
    expect(screen.getByLabelText("Nail note")).toHaveDisplayValue("💅🏽".repeat(120));
    expect(screen.getByRole("alert")).toHaveTextContent(/120 characters/);
  });
});

describe("copying", () => {
  test("Apply to all copies the color and note to ten nails", async () => {
    await renderSheet({ nails: [PINKY_NAIL] });
    await pressControl("Apply to all");
    expect(getNailLabels().filter((label) => label.endsWith("Navy, Gems"))).toHaveLength(10);
  });

  test("Apply to all from a blank nail erases nothing", async () => {
    await renderSheet({ nails: [{ ...PINKY_NAIL, finger: "ring" }] });
    await pressControl("Apply to all");
    expect(getSetNailLabels()).toEqual(["Left ring finger, Navy, Gems"]);
  });

  test("Mirror hands copies the selected hand over the other", async () => {
    await renderSheet({ nails: [PINKY_NAIL, { ...PINKY_NAIL, hand: "right", finger: "thumb" }] });
    await pressControl("Mirror hands");
    expect(getSetNailLabels()).toEqual(["Left pinky, Navy, Gems", "Right pinky, Navy, Gems"]);
  });

  test("Mirror hands fills the selected hand when it is blank", async () => {
    await renderSheet({ nails: [{ ...PINKY_NAIL, hand: "right" }] });
    await pressControl("Mirror hands");
    expect(getSetNailLabels()).toEqual(["Left pinky, Navy, Gems", "Right pinky, Navy, Gems"]);
  });

  test.each(["Apply to all", "Mirror hands"])("Undo reverts %s", async (name) => {
    await renderSheet({ nails: [PINKY_NAIL] });
    await pressControl(name);
    await pressControl("Undo");
    expect(getSetNailLabels()).toEqual(["Left pinky, Navy, Gems"]);
  });

  test("a later change removes Undo, which would discard it", async () => {
    await renderSheet({ nails: [PINKY_NAIL] });
    await pressControl("Apply to all");
    await changeNote("Foil");
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});

test("without an open draft, the sheet says how to get one", async () => {
  await renderApp({ initialUrl: "/nails" });
  expect(await screen.findByRole("heading", { name: "No manicure is open" })).toBeOnTheScreen();
});
