import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SalonViewScreen } from "@/components/salon-view/salon-view-screen";

export default function SalonViewRoute(): ReactNode {
  const { recordId, ideaId } = useLocalSearchParams<{ recordId?: string; ideaId?: string }>();
  return <SalonViewScreen recordId={recordId} ideaId={ideaId} />;
}
