import { screen } from "@testing-library/react-native";
import { buildIdea, buildPhoto } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { failNextWrite, readRecords } from "@/test/support/drafts";
import { saveAndReadRecord } from "@/test/support/editor-screen";
import { readIdeas } from "@/test/support/ideas";
import { renderWishlist } from "@/test/support/wishlist-screen";

const idea = buildIdea({
  title: "Soft French",
  notes: "Thin line",
  pin: "next",
  tagNames: ["Wedding"],
  photos: [buildPhoto()],
});

async function startMarkAsDone() {
  const app = await renderWishlist([idea]);
  await pressControl("Mark as done, Soft French");
  return app;
}

test("the idea shows as done and the record stores the idea's id", async () => {
  const { adapters } = await startMarkAsDone();
  const record = await saveAndReadRecord(adapters);
  expect(record).toMatchObject({ fromIdeaId: idea.id, notes: "Soft French\n\nThin line", tagNames: ["Wedding"] });
  await pressControl("Back");
  await pressControl("Done, 1");
  expect(screen.getByRole("button", { name: "Soft French, Worn Mar 10, 2025" })).toBeOnTheScreen();
});

test("the record and the idea link to each other", async () => {
  const app = await startMarkAsDone();
  const record = await saveAndReadRecord(app.adapters);
  await pressControl("From your wishlist, Soft French");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Soft French");
  await pressControl(/^See the manicure/);
  expect(app.getPathname()).toBe(`/record/${record.id}`);
});

test("a failed save stores no record and leaves the idea open", async () => {
  const { adapters } = await startMarkAsDone();
  failNextWrite(adapters);
  await pressControl("Save");
  expect(await readRecords(adapters)).toEqual([]);
  expect(await readIdeas(adapters)).toEqual([idea]);
});

test("cancelling the editor changes nothing", async () => {
  const app = await startMarkAsDone();
  await pressControl("Cancel");
  expect(app.getPathname()).toBe("/wishlist");
  expect(await readIdeas(app.adapters)).toEqual([idea]);
});
