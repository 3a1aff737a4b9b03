import { screen, userEvent } from "@testing-library/react-native";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/components/ui/double-tap-guard";
import { advanceTimers } from "@/test/support/render-app";

/** Presses the first button named `name`. The grid renders the current month's header twice, once as a sticky copy. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await screen.findAllByRole("button", { name });
  await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);
  await userEvent.press(screen.getAllByRole("button", { name })[0]!);
  await advanceTimers();
}

/** Presses the button named `name` without a pause, as the second tap of a double tap does. */
export async function pressButtonImmediately(name: string): Promise<void> {
  await userEvent.press(screen.getByRole("button", { name }));
  await advanceTimers();
}

/** Selects every photo that the grid shows, and starts the import. */
export async function importVisiblePhotos(): Promise<void> {
  for (const cell of await screen.findAllByRole("checkbox", { name: /^Photo/ })) {
    await userEvent.press(cell);
  }
  await pressButton(/^Import \d+ photo/);
}
