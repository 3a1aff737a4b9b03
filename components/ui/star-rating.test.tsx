import { fireEvent, render, screen } from "@testing-library/react-native";
import { StarRating } from "@/components/ui/star-rating";

const getControl = () => screen.getByRole("adjustable", { name: "Wear rating" });

test.each([
  [null, "Not rated"],
  [1, "1 star"],
  [4, "4 stars"],
] as const)("a rating of %s is announced as %s", async (value, text) => {
  await render(<StarRating label="Wear" value={value} onChange={jest.fn()} />);
  expect(getControl()).toHaveAccessibilityValue({ min: 0, max: 5, now: value ?? 0, text });
});

test.each([
  ["increment", null, 1],
  ["increment", 3, 4],
  ["increment", 5, 5],
  ["decrement", 3, 2],
  ["decrement", 1, null],
  ["decrement", null, null],
] as const)("%s from %s gives %s", async (actionName, value, expectedRating) => {
  const onChange = jest.fn();
  await render(<StarRating label="Wear" value={value} onChange={onChange} />);
  await fireEvent(getControl(), "accessibilityAction", { nativeEvent: { actionName } });
  expect(onChange).toHaveBeenCalledWith(expectedRating);
});
