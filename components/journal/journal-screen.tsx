import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/headers";
import { ScrollScreen } from "@/components/ui/scroll-screen";

export function JournalScreen(): ReactNode {
  return <ScrollScreen header={<TabHeader title="Journal" />}>{null}</ScrollScreen>;
}
