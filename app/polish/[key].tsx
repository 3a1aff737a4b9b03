import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PolishScreen } from "@/components/polishes/polish-screen";

export default function PolishRoute(): ReactNode {
  const { key } = useLocalSearchParams<{ key: string }>();
  return <PolishScreen polishKey={key} />;
}
