import { suggestNames, suggestPolishes, suggestUnusedPolishes } from "@/domain/suggestions";

const NAVY = { brand: "Atelier Gel", code: "N-214", hex: "#14405C" };
const AMBER = { brand: "Atelier Gel", code: "Amber 07", hex: "#D99A2B" };
const CHERRY = { brand: "Vernelle", code: "214", hex: "#6B1428" };
const POLISHES = [NAVY, AMBER, CHERRY];

describe("suggestNames", () => {
  test("ignores case and accents", () => {
    expect(suggestNames(["Zoë", "Mina"], "ZOE")).toEqual(["Zoë"]);
  });

  test("offers each name once, and no blank name", () => {
    expect(suggestNames(["Mina", "", "MINA"], "")).toEqual(["Mina"]);
  });

  test("offers nothing once the text is a known name", () => {
    expect(suggestNames(["Mina", "Minami"], "Mina")).toEqual([]);
  });
});

describe("suggestPolishes", () => {
  test.each([
    ["", "214", [NAVY, CHERRY]],
    ["atelier", "", [NAVY, AMBER]],
    ["atelier", "214", [NAVY]],
    ["", "", []],
  ])("completes the brand %j and the code %j", (brand, code, expectedPolishes) => {
    expect(suggestPolishes(POLISHES, { brand, code, hex: "" })).toEqual(expectedPolishes);
  });

  test("offers nothing once a known polish is filled in", () => {
    expect(suggestPolishes(POLISHES, NAVY)).toEqual([]);
  });
});

test("suggestUnusedPolishes leaves out the polishes that the record has", () => {
  expect(suggestUnusedPolishes(POLISHES, [{ ...AMBER, code: "AMBER 07" }])).toEqual([NAVY, CHERRY]);
});
