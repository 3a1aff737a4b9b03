import { insertColor, removeColor } from "@/domain/draft-colors";
import type { NailEntry } from "@/domain/nail";
import { buildColor } from "@/test/support/builders";

const color = buildColor();
const ringNail: NailEntry = { hand: "left", finger: "ring", colorId: color.id, note: "Gems" };
const thumbNail: NailEntry = { hand: "left", finger: "thumb", colorId: color.id, note: "" };

test("removing a color clears it from nails and keeps their notes", () => {
  expect(removeColor({ colors: [color], nails: [ringNail, thumbNail] }, color.id)).toEqual({
    colors: [],
    nails: [{ ...ringNail, colorId: null }],
  });
});

test("inserting a removed color at its index and nails restores the fields", () => {
  const fields = { colors: [color, buildColor()], nails: [ringNail, thumbNail] };
  expect(insertColor(removeColor(fields, color.id), color, fields.nails, 0)).toEqual(fields);
});
