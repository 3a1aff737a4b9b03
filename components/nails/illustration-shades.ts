import type { Finger } from "@/domain/nail";

/** Polish colors of the artwork. Like real polish, they are the same in both themes. */
export const ILLUSTRATION_SHADES: Record<Finger, string> = {
  thumb: "#F3B5C4",
  index: "#E8779B",
  middle: "#C2255C",
  ring: "#D99A2B",
  pinky: "#8E2048",
};
