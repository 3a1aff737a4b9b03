import { parseNameList, parseSingleName } from "@/domain/typed-names";

test.each([
  ["Wedding, Office", ["Wedding", "Office"]],
  [" Wedding ,,Date  night, ", ["Wedding", "Date night"]],
  ["Summer 2025,Office", ["Summer 2025", "Office"]],
  ["结婚，上班", ["结婚", "上班"]],
  ["結婚式、オフィス", ["結婚式", "オフィス"]],
  ["1,5 cm", ["1,5 cm"]],
  [",", []],
])("%j is parsed as %j", (text, expected) => {
  expect(parseNameList(text, [])).toEqual(expected);
});

test("a stored tag keeps its spelling", () => {
  expect(parseNameList("CAFÉ, Office", ["Café"])).toEqual(["Café", "Office"]);
});

test("a stored tag that has a comma is not split", () => {
  expect(parseNameList("red, white and blue", ["Red, white and blue"])).toEqual(["Red, white and blue"]);
});

test("a single name keeps its comma", () => {
  expect(parseSingleName(" Nails,  etc. ", [])).toEqual(["Nails, etc."]);
});
