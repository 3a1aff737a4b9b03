import { getGridItems } from "@/components/import/grid-items";
import { appendAssets } from "@/domain/library-asset";
import { buildAsset } from "@/test/support/library";

const currentDate = "2025-03-10";

test("a new page reuses the rows of the months that it does not change", () => {
  const sections = appendAssets([], [buildAsset("2023-05-06T10:00")], currentDate);
  const [, mayRow] = sections.flatMap(getGridItems);

  const items = appendAssets(sections, [buildAsset("2023-04-06T10:00")], currentDate).flatMap(getGridItems);

  expect(items[1]).toBe(mayRow);
});
