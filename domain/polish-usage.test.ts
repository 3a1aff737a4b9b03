import { searchPolishes, sortPolishes } from "@/domain/polish-usage";

const POLISHES = [
  { brand: "Éclat", code: "100% Noir", hex: "#141214" },
  { brand: "Éclat", code: "12 Ballet", hex: "#F6D3D6" },
  { brand: "", code: "", hex: "#0F5F48" },
];

test.each([
  ["a brand without its accent", "ECLAT", ["#141214", "#F6D3D6"]],
  ["every term, in any order", "ballet eclat", ["#F6D3D6"]],
  ["a literal percent sign", "100%", ["#141214"]],
  ["a color family", "pink", ["#F6D3D6"]],
  ["the hex value of a polish without a code", "#0f5f", ["#0F5F48"]],
  ["a number in a code but not in a hidden hex value", "12", ["#F6D3D6"]],
  ["everything for blank text", "  ", ["#141214", "#F6D3D6", "#0F5F48"]],
])("search matches %s", (_, searchText, expectedHexes) => {
  expect(searchPolishes(POLISHES, searchText).map((polish) => polish.hex)).toEqual(expectedHexes);
});

test.each([
  ["hue", ["red", "green", "blue", "gray"]],
  ["use", ["gray", "green", "blue", "red"]],
  ["wear", ["blue", "green", "red", "gray"]],
])("polishes sort by %s", (order, expectedCodes) => {
  const polishes = [
    { code: "blue", hex: "#0000FF", wornCount: 1, ratedCount: 1, meanWearRating: 5 },
    { code: "gray", hex: "#808080", wornCount: 9, ratedCount: 0, meanWearRating: null },
    { code: "red", hex: "#FF0000", wornCount: 1, ratedCount: 1, meanWearRating: 3 },
    { code: "green", hex: "#00FF00", wornCount: 4, ratedCount: 4, meanWearRating: 3 },
  ];
  expect(sortPolishes(polishes, order).map((polish) => polish.code)).toEqual(expectedCodes);
});
