import { moveItem } from "@/domain/move-item";

test.each([
  ["b", -1, "bac"],
  ["b", 1, "acb"],
  ["a", -1, "abc"],
  ["c", 1, "abc"],
  ["unknown", 1, "abc"],
])("moving %s by %d in abc gives %s", (id, offset, expectedOrder) => {
  const items = moveItem([{ id: "a" }, { id: "b" }, { id: "c" }], id, offset);
  expect(items.map((item) => item.id).join("")).toBe(expectedOrder);
});
