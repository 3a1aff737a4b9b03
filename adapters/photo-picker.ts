export interface PickedImage {
  /** A temporary file in any format that the device produces. */
  uri: string;
  /** EXIF `DateTimeOriginal` (`YYYY:MM:DD HH:MM:SS`, local time), or null when absent. */
  exifDateTime: string | null;
}

/** The system camera and photo chooser. A cancelled request resolves to an empty array. */
export interface PhotoPicker {
  /** `selectionLimit` must be at least 1. */
  pickFromLibrary(selectionLimit: number): Promise<PickedImage[]>;
  takePhoto(): Promise<PickedImage[] | "denied">;
  /** Returns, once, the result of a request during which Android destroyed the activity. */
  getPendingImages(): Promise<PickedImage[]>;
  /** Deletes the temporary file of `image`, which can contain GPS tags. */
  releaseImage(image: PickedImage): Promise<void>;
}
