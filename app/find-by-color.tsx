import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FindByColorScreen } from "@/components/polishes/find-by-color-screen";

export default function FindByColorRoute(): ReactNode {
  const { hex } = useLocalSearchParams<{ hex?: string }>();
  return <FindByColorScreen initialHexText={hex} />;
}
