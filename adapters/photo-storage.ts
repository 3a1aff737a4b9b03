import type { Size } from "@/domain/viewport";

export interface EncodeOptions {
  /** Maximum length of the longer edge, in pixels. A smaller image is not upscaled. */
  maxEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

/** One flat directory of JPEG files. A file name is never reused for different content. */
export interface PhotoStorage {
  /** Returns a URI that an image view can load. The file need not exist. */
  getUri(fileName: string): string;
  /** Returns null when the system does not report free space. */
  getAvailableBytes(): number | null;
  /** Decodes `sourceUri` and stores it as an upright JPEG without EXIF data. Rejects when it cannot be decoded. */
  encodeImage(sourceUri: string, fileName: string, options: EncodeOptions): Promise<Size>;
  hasFile(fileName: string): boolean;
  readFile(fileName: string): Promise<Uint8Array>;
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceFileName: string, targetFileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns epoch milliseconds, or null when the file does not exist or the system reports no time. */
  getModifiedTime(fileName: string): number | null;
}
