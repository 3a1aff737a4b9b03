import { convertHslToRgb, convertRgbToHsl, parseHex, type Rgb, serializeHex } from "culori/fn";
import { type ReactNode, useState } from "react";
import { GradientSlider } from "@/components/fields/gradient-slider";

/** Each channel is between 0 and 1. */
interface SliderValues {
  hue: number;
  saturation: number;
  lightness: number;
}

const INITIAL_VALUES: SliderValues = { hue: 0.94, saturation: 0.7, lightness: 0.6 };
const SLIDERS = [
  { channel: "hue", label: "Hue" },
  { channel: "saturation", label: "Intensity" },
  { channel: "lightness", label: "Lightness" },
] as const;
const GRADIENT_STOPS = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);

function convertToHex({ hue, saturation, lightness }: SliderValues): string {
  return serializeHex(convertHslToRgb({ h: hue * 360, s: saturation, l: lightness })).toUpperCase();
}

function convertToSliderValues(rgb: Rgb): SliderValues {
  const { h = 0, s, l } = convertRgbToHsl(rgb);
  return { hue: h / 360, saturation: s, lightness: l };
}

/** Free choice of any shade. `hex` is null while none is chosen. */
export function ShadeSliders({ hex, onChange }: { hex: string | null; onChange: (hex: string) => void }): ReactNode {
  // A hex value loses the hue of a gray and rounds the rest, so the dragged values apply while they still match it.
  const [draggedValues, setDraggedValues] = useState(INITIAL_VALUES);
  const rgb = hex === null || hex === convertToHex(draggedValues) ? undefined : parseHex(hex);
  const values = rgb === undefined ? draggedValues : convertToSliderValues(rgb);

  return SLIDERS.map(({ channel, label }) => {
    const trackValues = channel === "hue" ? INITIAL_VALUES : values;
    return (
      <GradientSlider
        key={channel}
        label={label}
        value={values[channel]}
        trackColors={GRADIENT_STOPS.map((stop) => convertToHex({ ...trackValues, [channel]: stop }))}
        thumbColor={convertToHex({ ...trackValues, [channel]: values[channel] })}
        onChange={(value) => {
          const newValues = { ...values, [channel]: value };
          setDraggedValues(newValues);
          onChange(convertToHex(newValues));
        }}
      />
    );
  });
}
