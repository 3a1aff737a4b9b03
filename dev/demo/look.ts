import type { NailLength, NailShape } from "@/domain/nail";
import { getPhotoFileName, type Photo, type PhotoRole } from "@/domain/photo";

export type Finish =
  | "bare"
  | "solid"
  | "french"
  | "ombre"
  | "glitter"
  | "dots"
  | "chrome"
  | "marble"
  | "hearts"
  | "cat-eye"
  | "tortoiseshell"
  | "daisies"
  | "stars"
  | "aura"
  | "swirl";

export type Composition = "diagonal" | "cuff" | "bottle" | "closeup" | "card" | "fan" | "pattern";
export type Backdrop = "silk" | "knit" | "stone" | "sunlight" | "bokeh";
export type SkinTone = "fair" | "light" | "olive" | "tan" | "brown" | "deep";

export interface NailDesign {
  finish: Finish;
  hex: string;
  /** Color of the tip, pattern or shimmer. */
  detailHex: string;
}

/** Everything that determines one drawn photo. */
export interface Look {
  shape: NailShape;
  length: NailLength;
  design: NailDesign;
  /** Design of the ring fingers. */
  accentDesign: NailDesign;
  composition: Composition;
  backdrop: Backdrop;
  backdropHex: string;
  skinTone: SkinTone;
  /** Varies the camera angle and the placement of patterns. */
  seed: number;
}

export const DEMO_PHOTO_SIZE = { width: 900, height: 900 } as const;

/** Roles of a record's first, second and third photo. */
export const DEMO_PHOTO_ROLES = ["finished", "closeup", "before"] as const;

export function createDemoPhoto(id: string, role: PhotoRole): Photo {
  return { id, fileName: getPhotoFileName(id), role, ...DEMO_PHOTO_SIZE, takenAt: null, assetId: null };
}
