import "@expo/metro-runtime";
import "@/globals.css";
import "@/dev/styles/phone-frame.css";
import "@/dev/styles/tab-bar.css";
import "@/dev/styles/system-dialogs.css";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import { getPendingDataset, setPendingDataset } from "@/dev/pending-dataset";
import { applyPhoneMetrics } from "@/dev/phone-metrics";
import { consumeQueryParameters } from "@/dev/preview-parameters";
import { showSplashImage } from "@/dev/show-splash-image";

async function startPreview(): Promise<void> {
  const requestedDataset = consumeQueryParameters();
  applyPhoneMetrics();
  showSplashImage();
  if (requestedDataset) {
    await setPendingDataset(requestedDataset);
  }
  const pendingDataset = await getPendingDataset();
  if (pendingDataset) {
    await AsyncStorage.clear();
  }
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // Loaded last: Skia reads CanvasKit, the router reads the URL and the stores read the settings at import time.
  // import() would split the bundle, and an edit in the second part would not regenerate the Tailwind classes.
  const { createPreviewRoot }: typeof import("@/dev/create-preview-root") = require("@/dev/create-preview-root");
  registerRootComponent(await createPreviewRoot(pendingDataset));
  document.body.dataset.previewState = "mounted";
}

function showStartupError(error: unknown): void {
  const message = document.createElement("p");
  message.className = "startup-error";
  message.role = "alert";
  message.textContent = `The preview could not start.\n\n${error instanceof Error ? error.message : String(error)}`;
  document.body.replaceChildren(message);
  document.body.dataset.previewState = "failed";
}

startPreview().catch(showStartupError);
