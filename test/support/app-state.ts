import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const changeListeners = new Set<(state: AppStateStatus) => void>();

/** Called by the Jest setup before each test. The app starts in the foreground. */
export function installAppStateMock(): void {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === "change") {
      changeListeners.add(listener);
    }
    return { remove: () => changeListeners.delete(listener) };
  });
}

/** Moves the app to the foreground ("active") or the background. */
export async function emitAppStateChange(state: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = state;
    changeListeners.forEach((listener) => listener(state));
  });
}
