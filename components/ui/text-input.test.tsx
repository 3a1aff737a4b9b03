import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TextInput } from "@/components/ui/text-input";

async function renderInput(className?: string) {
  await render(<TextInput aria-label="Name" className={className} />);
  return screen.getByLabelText("Name").props;
}

test("a padding class replaces the zero padding, which would override it on a phone", async () => {
  const { className } = await renderInput("px-4 py-3");

  expect(className.match(/\bp[xy]?-\d+/g)).toEqual(["px-4", "py-3"]);
});

test("a border color keeps the continuous corner curve", async () => {
  const { className } = await renderInput("border-continuous border-card");

  expect(className).toContain("border-continuous border-card");
});

test("only Android gets a translucent selection color", async () => {
  const { selectionColor } = await renderInput();

  expect(selectionColor).toBe(Platform.OS === "android" ? "#c2255c4D" : "#c2255c");
});
