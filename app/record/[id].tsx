import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RecordScreen } from "@/components/record/record-screen";

export default function RecordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordScreen recordId={id} />;
}
