import { buildRecord } from "@/test/support/builders";
import { enterText, pressControl } from "@/test/support/controls";
import { addLibraryPhotos, renderEditor, saveAndReadRecord } from "@/test/support/editor-screen";

test.each([
  ["Wedding, Office", ["Wedding", "Office"]],
  ["Red, white", ["Red, white"]],
  ["Red, wh", []],
])("typing %j beside a stored tag with a comma saves the tags %j", async (text, tagNames) => {
  const { adapters } = await renderEditor([buildRecord({ tagNames: ["Red, white"] })]);
  await addLibraryPhotos(adapters);
  await pressControl("Add tag");
  await enterText("Find or add a tag", text);
  await pressControl("Done");
  expect(await saveAndReadRecord(adapters)).toMatchObject({ date: "2025-03-10", tagNames });
});

test("a stored tag that is typed with a trailing comma is selected", async () => {
  const { adapters } = await renderEditor([buildRecord({ tagNames: ["Wedding"] })]);
  await addLibraryPhotos(adapters);
  await pressControl("Add tag");
  await enterText("Find or add a tag", "wedding,");
  await pressControl("Done");
  expect(await saveAndReadRecord(adapters)).toMatchObject({ date: "2025-03-10", tagNames: ["Wedding"] });
});

test("the length limit applies to each tag of a list", async () => {
  const tagNames = ["a".repeat(60), "b".repeat(60)];
  const { adapters } = await renderEditor();
  await addLibraryPhotos(adapters);
  await pressControl("Add tag");
  await enterText("Find or add a tag", tagNames.join(", "));
  await pressControl(`Add “${tagNames[0]}”, “${tagNames[1]}”`);
  await pressControl("Done");
  expect(await saveAndReadRecord(adapters)).toMatchObject({ tagNames });
});
