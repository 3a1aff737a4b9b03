import { getColorFamily } from "@/domain/color-family";

test.each([
  ["#FAFAF7", "White"],
  ["#BFC2C7", "Gray"],
  ["#141214", "Black"],
  ["#E3BFA8", "Nude"],
  ["#B9825A", "Brown"],
  ["#54342A", "Brown"],
  ["#F6D3D6", "Pink"],
  ["#C98A92", "Pink"],
  ["#E5307F", "Pink"],
  ["#FF69B4", "Pink"],
  ["#FF0000", "Red"],
  ["#C8102E", "Red"],
  ["#6B1428", "Red"],
  ["#FA6E55", "Orange"],
  ["#FF8000", "Orange"],
  ["#FBC3A0", "Orange"],
  ["#F7E39A", "Yellow"],
  ["#A5B89A", "Green"],
  ["#0F5F48", "Green"],
  ["#1FA6A0", "Teal"],
  ["#B4D3EE", "Blue"],
  ["#1B2A55", "Blue"],
  ["#C3B0E3", "Purple"],
  ["#5C2A5A", "Purple"],
])("%s is in the family %s", (hex, expectedFamily) => {
  expect(getColorFamily(hex)).toBe(expectedFamily);
});
