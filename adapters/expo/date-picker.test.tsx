import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativeDatePicker } from "@/adapters/expo/date-picker";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("@expo/ui/community/datetime-picker", () => {
  const { View } = require("react-native");
  return { DateTimePicker: (props) => <View aria-label="Calendar" {...props} /> };
});

async function renderPicker() {
  const onChange = jest.fn();
  const onDismiss = jest.fn();
  await render(
    <NativeDatePicker value="2025-03-01" maximumDate="2025-03-10" onChange={onChange} onDismiss={onDismiss} />,
  );
  return { onChange, onDismiss };
}

function selectDate(time: Date) {
  return fireEvent(screen.getByLabelText("Calendar"), "valueChange", {}, time);
}

test("the calendar opens on the local date and ends at the maximum date", async () => {
  await renderPicker();

  expect(screen.getByLabelText("Calendar").props).toMatchObject({
    value: new Date(2025, 2, 1, 12),
    maximumDate: new Date(2025, 2, 10, 12),
  });
});

if (Platform.OS === "ios") {
  test("only the last selected date applies, when the sheet closes", async () => {
    const { onChange } = await renderPicker();

    await selectDate(new Date(2025, 1, 1, 12));
    await selectDate(new Date(2025, 1, 14, 23, 59));
    await userEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onChange.mock.calls).toEqual([["2025-02-14"]]);
  });

  test("closing the sheet without a selection dismisses the picker", async () => {
    const { onChange, onDismiss } = await renderPicker();

    await userEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test("confirming the dialog applies the local date", async () => {
    const { onChange } = await renderPicker();

    await selectDate(new Date(2025, 1, 14, 23, 59));

    expect(onChange.mock.calls).toEqual([["2025-02-14"]]);
  });
}
