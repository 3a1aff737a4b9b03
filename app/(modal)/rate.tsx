import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RatingScreen } from "@/components/rating/rating-screen";

export default function RateRoute(): ReactNode {
  const { recordId } = useLocalSearchParams<{ recordId?: string }>();
  return <RatingScreen recordId={recordId ?? null} />;
}
