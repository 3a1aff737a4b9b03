import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { sampleColor } from "@/domain/color-sample";
import type { Point } from "@/domain/viewport";
import { useAdapters } from "@/hooks/use-adapters";
import { decodeBitmap } from "@/services/decode-bitmap";

interface DecodeResult {
  fileName: string;
  /** Null after a failure. It is the only reference to the pixels, which keeps them out of props and worklets. */
  sampleAt: ((imagePoint: Point) => string) | null;
}

interface PhotoSample {
  status: "decoding" | "ready" | "failed";
  /** Null until the photo is decoded and `imagePoint` is set. */
  hex: string | null;
  retry: () => void;
}

/** Returns the color at `imagePoint`. Decodes the photo once, and holds it until `fileName` changes or unmount. */
export function usePhotoSample(fileName: string, imagePoint: Point | null): PhotoSample {
  const { photoStorage } = useAdapters();
  const [result, setResult] = useState<DecodeResult | null>(null);
  const isDecoding = result?.fileName !== fileName;

  useEffect(() => {
    if (!isDecoding) {
      return undefined;
    }
    let isSuperseded = false;
    photoStorage
      .readFile(fileName)
      .then((jpeg) => {
        if (!isSuperseded) {
          const bitmap = decodeBitmap({ Skia, AlphaType, ColorType }, jpeg);
          setResult({ fileName, sampleAt: (point) => sampleColor(bitmap, point) });
        }
      })
      .catch(() => {
        if (!isSuperseded) {
          setResult({ fileName, sampleAt: null });
        }
      });
    return () => {
      isSuperseded = true;
    };
  }, [isDecoding, fileName, photoStorage]);

  const retry = (): void => setResult(null);
  if (isDecoding) {
    return { status: "decoding", hex: null, retry };
  }
  if (result.sampleAt === null) {
    return { status: "failed", hex: null, retry };
  }
  return { status: "ready", hex: imagePoint && result.sampleAt(imagePoint), retry };
}
