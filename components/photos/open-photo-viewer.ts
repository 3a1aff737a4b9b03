import { router } from "expo-router";
import { type PhotoViewerRequest, usePhotoViewerStore } from "@/store/photo-viewer";

export function openPhotoViewer(request: PhotoViewerRequest): void {
  usePhotoViewerStore.setState({ request });
  // Unlike `push`, `navigate` opens no second copy on a double tap.
  router.navigate("/photo-viewer");
}
