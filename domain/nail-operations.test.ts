import fc from "fast-check";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { FINGERS, getNail, HANDS, isNailSet, isSamePosition, NAIL_POSITIONS } from "@/domain/nail";
import { applyToAllNails, getAdjacentPosition, limitNoteEdit, mirrorHand, updateNail } from "@/domain/nail-operations";

const LEFT_RING = { hand: "left", finger: "ring" } as const;
const RIGHT_THUMB = { hand: "right", finger: "thumb" } as const;

const positionArbitrary = fc.constantFrom(...NAIL_POSITIONS);
const contentArbitrary = fc.record({
  colorId: fc.constantFrom(null, "red", "gold"),
  note: fc.constantFrom("", "gems", "foil"),
});
const nailsArbitrary = fc
  .uniqueArray(fc.tuple(positionArbitrary, contentArbitrary), { selector: ([position]) => position })
  .map((entries) => entries.map(([position, content]) => ({ ...position, ...content })).filter(isNailSet));

describe("updateNail", () => {
  test("clearing the color keeps the note", () => {
    const nails = updateNail([{ ...LEFT_RING, colorId: "red", note: "gems" }], LEFT_RING, { colorId: null });
    expect(nails).toEqual([{ ...LEFT_RING, colorId: null, note: "gems" }]);
  });

  test("a nail with neither color nor note has no entry", () => {
    expect(updateNail([{ ...LEFT_RING, colorId: "red", note: "" }], LEFT_RING, { colorId: null })).toEqual([]);
  });

  test("changes only the nail at the position", () => {
    fc.assert(
      fc.property(nailsArbitrary, positionArbitrary, contentArbitrary, (nails, target, content) => {
        const result = updateNail(nails, target, content);
        for (const position of NAIL_POSITIONS) {
          const expected = isSamePosition(position, target) ? { ...target, ...content } : getNail(nails, position);
          expect(getNail(result, position)).toEqual(expected);
        }
      }),
    );
  });

  test("setting a nail to its current content gives an equal list, so the draft has no changes", () => {
    fc.assert(
      fc.property(nailsArbitrary, positionArbitrary, (nails, position) => {
        expect(updateNail(nails, position, getNail(nails, position))).toEqual(nails);
      }),
    );
  });
});

describe("applyToAllNails", () => {
  test("gives every nail the color and note of the source", () => {
    fc.assert(
      fc.property(nailsArbitrary, positionArbitrary, (nails, source) => {
        const result = applyToAllNails(nails, source);
        for (const position of NAIL_POSITIONS) {
          expect(getNail(result, position)).toEqual({ ...getNail(nails, source), ...position });
        }
      }),
    );
  });
});

describe("mirrorHand", () => {
  test("gives both hands the nails of the source hand", () => {
    fc.assert(
      fc.property(nailsArbitrary, fc.constantFrom(...HANDS), (nails, hand) => {
        const result = mirrorHand(nails, hand);
        for (const position of NAIL_POSITIONS) {
          expect(getNail(result, position)).toEqual({ ...getNail(nails, { ...position, hand }), ...position });
        }
      }),
    );
  });

  test("stores no entry for a blank nail", () => {
    const nails = [LEFT_RING, RIGHT_THUMB].map((position) => ({ ...position, colorId: "red", note: "" }));
    expect(mirrorHand(nails, "left").map(({ finger }) => finger)).toEqual(["ring", "ring"]);
  });
});

describe("getAdjacentPosition", () => {
  test("ten steps visit every nail once", () => {
    const visitedPositions = [getAdjacentPosition(LEFT_RING, 1)];
    while (visitedPositions.length < HANDS.length * FINGERS.length) {
      visitedPositions.unshift(getAdjacentPosition(visitedPositions[0] ?? LEFT_RING, 1));
    }
    expect(new Set(visitedPositions)).toEqual(new Set(NAIL_POSITIONS));
  });

  test("a step back reverses a step forward", () => {
    const positions = NAIL_POSITIONS.map((position) => getAdjacentPosition(getAdjacentPosition(position, 1), -1));
    expect(positions).toEqual(NAIL_POSITIONS);
  });

  test("the left thumb is next to the right thumb", () => {
    expect(getAdjacentPosition(RIGHT_THUMB, -1)).toEqual({ hand: "left", finger: "thumb" });
  });
});

describe("limitNoteEdit", () => {
  test("accepts 120 emoji with a skin tone", () => {
    expect(limitNoteEdit("", "💅🏽".repeat(120))).toBe("💅🏽".repeat(120));
  });

  test("cuts pasted text between graphemes", () => {
    expect(limitNoteEdit("a", `a${"👩‍👩‍👧".repeat(200)}`)).toBe(`a${"👩‍👩‍👧".repeat(119)}`);
  });

  test("keeps the text after an insertion in the middle", () => {
    expect(limitNoteEdit("gems at base", `gems ${"x".repeat(200)}at base`)).toBe(`gems ${"x".repeat(108)}at base`);
  });

  test("a replacement that ends in the same letter as the previous note is cut at its end", () => {
    expect(limitNoteEdit("gems at base", `${"x".repeat(200)}e`)).toBe("x".repeat(120));
  });

  test("an insertion of any size keeps the previous text and the limit", () => {
    const createTextArbitrary = (graphemes, maxLength) =>
      fc.array(fc.constantFrom(...graphemes), { maxLength, size: "max" }).map((parts) => parts.join(""));
    const halfNoteArbitrary = createTextArbitrary(["a", "e\u0301", "🇯🇵", " "], 60);
    const insertionArbitrary = createTextArbitrary(["x", "💅🏽", "ジ"], 200);
    fc.assert(
      fc.property(halfNoteArbitrary, insertionArbitrary, halfNoteArbitrary, (prefix, insertion, suffix) => {
        const note = limitNoteEdit(prefix + suffix, prefix + insertion + suffix);
        expect(note.replace(/x|💅🏽|ジ/g, "")).toBe(prefix + suffix);
        expect(countGraphemes(note)).toBe(Math.min(120, countGraphemes(prefix + insertion + suffix)));
      }),
    );
  });
});
