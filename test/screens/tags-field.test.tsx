import { buildRecord } from "@/test/support/builders";
import { enterText, pressControl } from "@/test/support/controls";
import { addLibraryPhotos, renderEditor, saveAndReadRecord } from "@/test/support/editor-screen";

test.each([
  ["Wedding, Office", ["Wedding", "Office"]],
  ["Red, white", ["Red, white"]],
])("typing %j beside a stored tag with a comma saves the tags %j", async (text, tagNames) => {
  const { adapters } = await renderEditor([buildRecord({ tagNames: ["Red, white"] })]);
  await addLibraryPhotos(adapters);
  await pressControl("Add tag");
  await enterText("Find or add a tag", text);
  await pressControl("Done");
  expect(await saveAndReadRecord(adapters)).toMatchObject({ date: "2025-03-10", tagNames });
});
