import type { ReactNode } from "react";
import { ModalHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";

export function EditorHeader({ title }: { title: string }): ReactNode {
  return <ModalHeader title={title} cancelAction={{ label: "Cancel", onPress: closeScreen }} />;
}
