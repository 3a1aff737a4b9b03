import { screen } from "@testing-library/react-native";
import { buildPickedImage } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { readDrafts } from "@/test/support/drafts";
import { addLibraryPhotos, renderEditor, saveAndReadRecord } from "@/test/support/editor-screen";
import { advanceTimers } from "@/test/support/render-app";

const MESSAGE = "Photo 1 is no longer on this phone. Remove it, then save again.";

let adapters;
let photos;
beforeEach(async () => {
  ({ adapters } = await renderEditor());
  await addLibraryPhotos(adapters, [buildPickedImage(adapters), buildPickedImage(adapters)]);
  [
    {
      fields: { photos },
    },
  ] = await readDrafts(adapters);
  await adapters.photoStorage.deleteFile(photos[0].fileName);
  await pressControl("Save");
});

async function removeFirstPhoto() {
  await pressControl(/^Photo 1 of/);
  await pressControl("Remove photo");
  await advanceTimers();
}

test("Save names the photo whose file is missing", () => {
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test("removing the photo hides the message, whose number would name the next photo", async () => {
  await removeFirstPhoto();
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test("the record saves with the other photo after the removal", async () => {
  await removeFirstPhoto();
  expect(await saveAndReadRecord(adapters)).toMatchObject({ photos: [photos[1]] });
});
