import { router } from "expo-router";

let isClosing = false;

/** Goes back, or to the Journal when a link opened this screen directly. */
export function closeScreen(): void {
  // The router queues its actions, so two presses that a busy thread delivers together would close two screens.
  if (isClosing) {
    return;
  }
  isClosing = true;
  void Promise.resolve().then(() => (isClosing = false));

  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
