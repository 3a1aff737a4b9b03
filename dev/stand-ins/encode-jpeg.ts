import type { EncodeOptions } from "@/adapters/photo-storage";
import type { Size } from "@/domain/viewport";

/** Returns `sourceUri` as an upright sRGB JPEG without metadata. Rejects a format that the browser cannot decode. */
export async function encodeJpeg(sourceUri: string, options: EncodeOptions): Promise<{ blob: Blob; size: Size }> {
  const response = await fetch(sourceUri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, options.maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) {
    throw new Error("OffscreenCanvas has no 2d context");
  }
  // JPEG has no alpha channel, so transparent pixels would otherwise become black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return {
    blob: await canvas.convertToBlob({ type: "image/jpeg", quality: options.quality }),
    size: { width, height },
  };
}
