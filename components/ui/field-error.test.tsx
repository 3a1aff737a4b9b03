import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { FieldError } from "@/components/ui/field-error";

test("a message is announced on iOS, where the live region has no effect", async () => {
  await render(<FieldError message="That didn’t save." />);

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announcements).toEqual(Platform.OS === "ios" ? [["That didn’t save."]] : []);
});
