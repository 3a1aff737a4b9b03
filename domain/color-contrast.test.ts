import { isLightColor } from "@/domain/color-contrast";

test.each([
  ["#FFFFFF", true],
  ["#D99A2B", true],
  ["#C2255C", false],
  ["#000000", false],
])("isLightColor(%s) is %s", (hex, expected) => {
  expect(isLightColor(hex)).toBe(expected);
});
