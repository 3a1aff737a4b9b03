import { Alert } from "react-native";
import { nativeDialogs } from "@/adapters/expo/dialogs";

function showConfirmation() {
  const alertSpy = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = nativeDialogs.requestConfirmation({
    title: "Delete this manicure?",
    message: "Its photos are deleted too.",
    confirmLabel: "Delete",
    cancelLabel: "Keep",
    isDestructive: true,
  });
  const [, , buttons, options] = alertSpy.mock.lastCall!;
  return { answer, buttons, options };
}

test.each([
  { label: "Delete", expected: true },
  { label: "Keep", expected: false },
])("the $label button resolves to $expected", async ({ label, expected }) => {
  const { answer, buttons } = showConfirmation();

  buttons?.find((button) => button.text === label)?.onPress?.();

  expect(await answer).toBe(expected);
});

test("dismissing the dialog resolves to false", async () => {
  const { answer, options } = showConfirmation();

  options?.onDismiss?.();

  expect(await answer).toBe(false);
});
