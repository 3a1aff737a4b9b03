import { LIMITS } from "@/domain/limits";
import { NAIL_POSITIONS } from "@/domain/nail";
import { formatNailLabel, formatPositions, getColorLetter, groupNailNotes } from "@/domain/nail-labels";

const findPositions = (pattern) => NAIL_POSITIONS.filter(({ hand, finger }) => pattern.test(`${hand} ${finger}`));
const buildNails = (pattern, note) => findPositions(pattern).map((position) => ({ ...position, colorId: null, note }));

describe("formatPositions", () => {
  test.each([
    ["Left thumb", /left thumb/],
    ["Ring fingers", /ring/],
    ["Right hand", /right/],
    ["Left hand and right pinky", /left|pinky/],
    ["Thumbs, left index finger and pinkies", /thumb|left index|pinky/],
    ["All except ring fingers", /thumb|index|middle|pinky/],
    ["All nails", /./],
  ])("gives %j", (expectedText, pattern) => {
    expect(formatPositions(findPositions(pattern))).toBe(expectedText);
  });

  test("gives each of the 1,023 sets of nails a different text", () => {
    const texts = Array.from({ length: 1023 }, (_, index) =>
      formatPositions(NAIL_POSITIONS.filter((_position, bit) => ((index + 1) >> bit) & 1)),
    );
    expect(new Set(texts).size).toBe(1023);
  });
});

describe("groupNailNotes", () => {
  test("notes that differ only in case and spacing share a number", () => {
    const groups = groupNailNotes([...buildNails(/left ring/, "Gems"), ...buildNails(/right ring/, "gems ")]);
    expect(groups).toEqual([{ number: 1, note: "Gems", positions: findPositions(/ring/) }]);
  });

  test("numbers run from left to right, whatever the stored order", () => {
    const groups = groupNailNotes([...buildNails(/right thumb/, "Foil"), ...buildNails(/left pinky/, "Gems")]);
    expect(groups.map(({ number, note }) => `${number} ${note}`)).toEqual(["1 Gems", "2 Foil"]);
  });

  test("a note of only spaces gets no marker", () => {
    expect(groupNailNotes(buildNails(/ring/, "  "))).toEqual([]);
  });
});

test("a nail's label has its hand, finger, color and note", () => {
  const colors = [{ id: "gold", brand: "Atelier", code: "Amber 07", hex: "#D99A2B" }];
  const label = formatNailLabel({ hand: "right", finger: "ring", colorId: "gold", note: "Gems" }, colors);
  expect(label).toBe("Right ring finger, Amber 07, Gems");
});

test("the last color that a record can hold still has a letter", () => {
  expect(getColorLetter(LIMITS.colorsPerRecord - 1)).toMatch(/^[A-Z]$/);
});
