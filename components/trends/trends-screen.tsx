import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/headers";
import { ScrollScreen } from "@/components/ui/scroll-screen";

export function TrendsScreen(): ReactNode {
  return <ScrollScreen header={<TabHeader title="Trends" />}>{null}</ScrollScreen>;
}
