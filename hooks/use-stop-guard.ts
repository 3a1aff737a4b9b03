import { usePreventRemove } from "expo-router";
import type { ConfirmationRequest } from "@/adapters/dialogs";
import { useAdapters } from "@/hooks/use-adapters";

/**
 * Keeps the screen of a running task open. An attempt to leave asks whether to stop the task, and calls `onStop` when
 * the user confirms. Returns the function that asks the same question.
 */
export function useStopGuard(
  request: Pick<ConfirmationRequest, "title" | "message" | "cancelLabel">,
  onStop: () => void,
): () => void {
  const { dialogs } = useAdapters();

  async function confirmStop(): Promise<void> {
    if (await dialogs.requestConfirmation({ ...request, confirmLabel: "Stop", isDestructive: true })) {
      onStop();
    }
  }

  const requestStop = (): void => void confirmStop();
  // The removal is not repeated, because the screen has yet to show the task's outcome.
  usePreventRemove(true, requestStop);
  return requestStop;
}
