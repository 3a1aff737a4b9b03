import { render, screen } from "@testing-library/react-native";
import { FieldError } from "@/components/ui/field-error";

test("an error is a live region, which TalkBack announces", async () => {
  await render(<FieldError message="Enter a price." />);

  expect(screen.getByRole("alert")).toHaveProp("accessibilityLiveRegion", "polite");
});
