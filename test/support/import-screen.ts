import { screen, userEvent } from "@testing-library/react-native";
import { advanceTimers } from "@/test/support/render-app";

/** Presses the first button named `name`. The grid renders the current month's header twice, once as a sticky copy. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByRole("button", { name }))[0]!);
  await advanceTimers();
}

/** Selects every photo that the grid shows, and starts the import. */
export async function importVisiblePhotos(): Promise<void> {
  for (const cell of await screen.findAllByRole("checkbox", { name: /^Photo/ })) {
    await userEvent.press(cell);
  }
  await pressButton(/^Import \d+ photo/);
}
