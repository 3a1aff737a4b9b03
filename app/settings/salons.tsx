import type { ReactNode } from "react";
import { NamesScreen } from "@/components/settings/names-screen";

export default function SalonsRoute(): ReactNode {
  return <NamesScreen table="salons" />;
}
