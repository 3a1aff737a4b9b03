import { fireEvent, screen } from "@testing-library/react-native";
import { buildColor, buildRecord } from "@/test/support/builders";
import { enterText, pressControl } from "@/test/support/controls";
import { renderEdit, renderEditor, saveAndReadRecord } from "@/test/support/editor-screen";
import { renderApp } from "@/test/support/render-app";

const NAVY = { brand: "Atelier Gel", code: "N-214", hex: "#14405C" };
const AMBER = { brand: "Atelier Gel", code: "Amber 07", hex: "#D99A2B" };

const saveAndReadColors = async (adapters) => (await saveAndReadRecord(adapters)).colors;

async function openNewColorForm() {
  const app = await renderEditor([buildRecord({ colors: [buildColor(NAVY), buildColor(AMBER)] })]);
  await pressControl("Add a color");
  return app;
}

describe("a new color", () => {
  test("takes a brand, a code and a common shade", async () => {
    const { adapters } = await openNewColorForm();
    await enterText("Brand", " Vernelle ");
    await enterText("Code", "12");
    await pressControl("Classic red", "radio");
    await pressControl("Add color");
    expect(await saveAndReadColors(adapters)).toMatchObject([{ brand: "Vernelle", code: "12", hex: "#C8102E" }]);
  });

  test("is a recent polish in one tap", async () => {
    const { adapters } = await openNewColorForm();
    await pressControl("Add Atelier Gel N-214");
    expect(await saveAndReadColors(adapters)).toMatchObject([NAVY]);
  });

  test("completes brand and shade from a part of the code", async () => {
    const { adapters } = await openNewColorForm();
    await enterText("Code", "amb");
    await pressControl("Use Atelier Gel Amber 07");
    await pressControl("Add color");
    expect(await saveAndReadColors(adapters)).toMatchObject([AMBER]);
  });

  test("is refused with a malformed hex value", async () => {
    const app = await openNewColorForm();
    await enterText("Hex value", "#12");
    await pressControl("Add color");
    expect(screen.getByRole("alert", { name: "Enter a color like #C2255C." })).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/color");
  });

  test("has sliders that a screen reader can adjust", async () => {
    await openNewColorForm();
    await enterText("Hex value", "#000");
    await fireEvent(screen.getByLabelText("Lightness"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    expect(screen.getByLabelText("Hex value")).toHaveDisplayValue("#0D0D0D");
  });

  test("asks before typed text is discarded", async () => {
    const app = await openNewColorForm();
    await enterText("Brand", "Vernelle");
    await pressControl("Cancel");
    expect(app.adapters.dialogs.requests).toHaveLength(1);
    expect(app.getPathname()).toBe("/color");
  });

  test("is refused as the 21st", async () => {
    const app = await renderEdit({ colors: Array.from({ length: 20 }, () => buildColor()) });
    await pressControl("Add a color");
    expect(screen.getByText("You can add up to 20 colors.")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/editor");
  });
});

describe("an existing color", () => {
  const colors = [buildColor(NAVY), buildColor(AMBER)];
  const nails = [{ hand: "left", finger: "ring", colorId: colors[1].id, note: "Gems" }];

  async function chooseAmberAction(action) {
    const { adapters } = await renderEdit({ colors, nails });
    await pressControl("Options for Amber 07");
    await pressControl(action);
    return adapters;
  }

  test("keeps its position and nails when it is edited", async () => {
    const adapters = await chooseAmberAction("Edit color");
    await enterText("Code", "Honey");
    await pressControl("Save color");
    expect(await saveAndReadRecord(adapters)).toMatchObject({ colors: [NAVY, { ...AMBER, code: "Honey" }], nails });
  });

  test("moves up", async () => {
    expect(await saveAndReadColors(await chooseAmberAction("Move up"))).toMatchObject([AMBER, NAVY]);
  });

  test("is cleared from its nails when it is removed", async () => {
    const record = await saveAndReadRecord(await chooseAmberAction("Remove color"));
    expect(record).toMatchObject({ colors: [NAVY], nails: [{ colorId: null, note: "Gems" }] });
  });

  test("returns with its nails on Undo", async () => {
    const adapters = await chooseAmberAction("Remove color");
    await pressControl("Undo");
    expect(await saveAndReadRecord(adapters)).toMatchObject({ colors, nails });
  });
});

test("a link to the form without an open editor shows the Journal", async () => {
  const app = await renderApp({ initialUrl: "/color" });
  expect(app.getPathname()).toBe("/");
});
