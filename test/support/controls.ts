import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTimers } from "@/test/support/render-app";

/** Presses the control, and renders the result of the work that it starts. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}
