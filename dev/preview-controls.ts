import { type Href, router } from "expo-router";
import { create } from "zustand";
import { refreshPhoneMetrics } from "@/dev/phone-metrics";
import { type PreviewParameters, resetPreviewParameters, updatePreviewParameters } from "@/dev/preview-parameters";
import { dismissAlerts } from "@/dev/stand-ins/alert-dialogs";
import { hideToast } from "@/store/toast";

/** The app remounts whenever `mountCount` changes. */
export const useMountStore = create(() => ({ mountCount: 0 }));

/** Changes the running preview without a page load, which takes seconds. */
export const previewControls = {
  navigate(path: string): void {
    router.navigate(path as Href);
  },
  /** `currentDate`, `regionCode` and `launchSource` are read only at a page load. */
  updateParameters(changes: Partial<PreviewParameters>): void {
    updatePreviewParameters(changes);
    refreshPhoneMetrics();
  },
  /** Mounts the app again with its stored data. Each parameter that `parameters` lacks returns to its default. */
  remountApp(parameters: Partial<PreviewParameters>): void {
    resetPreviewParameters();
    previewControls.updateParameters(parameters);
    dismissAlerts();
    hideToast();
    history.replaceState(null, "", "/");
    useMountStore.setState(({ mountCount }) => ({ mountCount: mountCount + 1 }));
  },
};
