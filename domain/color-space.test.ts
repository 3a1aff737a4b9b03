import { convertHexToOklab, getColorDistance, selectKeyColors, sortByHue } from "@/domain/color-space";

function sortHexes(hexes) {
  return sortByHue(hexes, (hex) => hex);
}

test("hue order runs from red through yellow and green to blue", () => {
  expect(sortHexes(["#0000FF", "#00FF00", "#FF0000", "#FFFF00"])).toEqual(["#FF0000", "#FFFF00", "#00FF00", "#0000FF"]);
});

test("pinks on both sides of 0° stay adjacent", () => {
  expect(sortHexes(["#00FF00", "#FF69B4", "#FFC0CB"])).toEqual(["#FF69B4", "#FFC0CB", "#00FF00"]);
});

test("grays and near-grays sort last, from dark to light", () => {
  expect(sortHexes(["#FAFAF7", "#808080", "#141214", "#8000FF"])).toEqual(["#8000FF", "#141214", "#808080", "#FAFAF7"]);
});

test("black and white are at distance 1", () => {
  expect(getColorDistance(convertHexToOklab("#000000"), convertHexToOklab("#FFFFFF"))).toBeCloseTo(1);
});

test("key colors are the most saturated of each run of neighbors", () => {
  expect(selectKeyColors(["#FFCCCC", "#FF0000", "#996666", "#0000FF", "#CCCCFF"], 2)).toEqual(["#FF0000", "#0000FF"]);
});
