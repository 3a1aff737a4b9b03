import { formatMeanRating } from "@/domain/wear-statistics";

test.each([
  [4, "4.0"],
  [14 / 3, "4.7"],
  [87 / 20, "4.4"],
])("the mean rating %d is shown as %s", (meanRating, expectedText) => {
  expect(formatMeanRating(meanRating)).toBe(expectedText);
});
