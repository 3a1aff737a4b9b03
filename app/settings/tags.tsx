import type { ReactNode } from "react";
import { NamesScreen } from "@/components/settings/names-screen";

export default function TagsRoute(): ReactNode {
  return <NamesScreen table="tags" />;
}
