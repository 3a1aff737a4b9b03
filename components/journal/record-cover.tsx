import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { NailPaths } from "@/components/ui/nail-swatch";
import { PhotoImage } from "@/components/ui/photo-image";
import { mergeClassNames } from "@/components/ui/theme";
import type { RecordSummary } from "@/db/journal";
import type { NailLength } from "@/domain/nail";

const CANVAS_SIZE = 140;
const CENTERED_BASELINE_Y = 93;
/** Thumb to pinky. A nail whose `hexIndex` the record lacks takes the first color, so a second color is the accent. */
const DRAWN_NAILS: readonly { x: number; length: NailLength; hexIndex: number }[] = [
  { x: 20, length: "medium", hexIndex: 4 },
  { x: 45, length: "long", hexIndex: 2 },
  { x: 70, length: "extra-long", hexIndex: 0 },
  { x: 95, length: "long", hexIndex: 1 },
  { x: 120, length: "medium", hexIndex: 3 },
];

interface RecordCoverProps {
  record: Pick<RecordSummary, "coverFileName" | "hexes" | "shape">;
  /** The vertical position of the drawn nails' cuticles, from 0 to `CANVAS_SIZE`. */
  baselineY?: number;
  /** Must give the cover a size. */
  className?: string;
}

/** The thumbnail of the cover photo, or nails drawn in the record's colors when it has no photo. */
export function RecordCover({
  record: { coverFileName, hexes, shape },
  baselineY = CENTERED_BASELINE_Y,
  className,
}: RecordCoverProps): ReactNode {
  if (coverFileName !== null) {
    return <PhotoImage fileName={coverFileName} className={className} />;
  }
  const [mainHex = "none"] = hexes;
  return (
    <View className={mergeClassNames("overflow-hidden bg-card", className)}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
        aria-hidden
      >
        <Rect width={CANVAS_SIZE} height={CANVAS_SIZE} fill={mainHex} fillOpacity={0.18} />
        {DRAWN_NAILS.map(({ x, length, hexIndex }) => (
          <G key={x} transform={`translate(${x} ${baselineY})`}>
            <NailPaths fill={hexes[hexIndex] ?? mainHex} shape={shape} length={length} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
