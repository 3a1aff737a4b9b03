import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SalonScreen } from "@/components/trends/salon-screen";

export default function SalonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SalonScreen salonId={id} />;
}
