import { updatePreviewParameters } from "@/dev/preview-parameters";
import { alertDialogs } from "@/dev/stand-ins/alert-dialogs";

/** Stands in for the system settings: offers to grant every permission, then returns the app to the foreground. */
export async function openPreviewSettings(): Promise<void> {
  const isAllowed = await alertDialogs.requestConfirmation({
    title: "Phone Settings",
    message: "Allow Topcoat to use the camera, your photos and notifications?",
    confirmLabel: "Allow",
    cancelLabel: "Don’t Allow",
    isDestructive: false,
  });
  if (isAllowed) {
    updatePreviewParameters({
      cameraPermission: "granted",
      libraryPermission: "granted",
      notificationPermission: "granted",
    });
  }
  // React Native Web reports this event as an AppState change to "active".
  document.dispatchEvent(new Event("visibilitychange"));
}
