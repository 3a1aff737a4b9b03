import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ColorScreen, type ColorScreenProps } from "@/components/editor/color-screen";

export default function ColorRoute(): ReactNode {
  const { colorId, hand, finger } = useLocalSearchParams<ColorScreenProps>();
  return <ColorScreen colorId={colorId} hand={hand} finger={finger} />;
}
