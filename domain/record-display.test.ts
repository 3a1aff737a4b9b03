import { getVisibleHexes, isBareRecord } from "@/domain/record-display";
import { buildColor, buildRecord } from "@/test/support/builders";

describe("isBareRecord", () => {
  test("a rated record with only a photo is bare", () => {
    expect(isBareRecord(buildRecord({ wearRating: 4 }))).toBe(true);
  });

  test.each([{ price: 0 }, { salonName: "Studio Iris" }, { shape: "oval" }, { tagNames: ["Office"] }] as const)(
    "a record with %j is not bare",
    (fields) => {
      expect(isBareRecord(Object.assign(buildRecord(), fields))).toBe(false);
    },
  );
});

describe("getVisibleHexes", () => {
  const colors = [buildColor({ id: "base", hex: "#FFFFFF" }), buildColor({ id: "navy", hex: "#14405C" })];

  test("omits a color that is on no nail", () => {
    const record = buildRecord({ colors, nails: [{ hand: "left", finger: "ring", colorId: "navy", note: "" }] });
    expect(getVisibleHexes(record)).toEqual(["#14405C"]);
  });

  test("returns every color when no nail has one", () => {
    expect(getVisibleHexes(buildRecord({ colors }))).toEqual(["#FFFFFF", "#14405C"]);
  });
});
