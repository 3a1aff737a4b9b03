import { screen } from "@testing-library/react-native";
import { pressControl } from "@/test/support/controls";
import { readRecords } from "@/test/support/drafts";
import { addLibraryPhotos, renderEditor } from "@/test/support/editor-screen";

test("saving without a photo or a color is blocked with a message", async () => {
  const app = await renderEditor();
  await pressControl("Save");
  expect(screen.getByRole("alert", { name: "Add a photo or a color" })).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/editor");
  expect(await readRecords(app.adapters)).toEqual([]);
});

test("adding a photo clears the message", async () => {
  const { adapters } = await renderEditor();
  await pressControl("Save");
  await addLibraryPhotos(adapters);
  expect(screen.queryByText("Add a photo or a color")).not.toBeOnTheScreen();
});
