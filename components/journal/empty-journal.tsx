import { router } from "expo-router";
import type { ReactNode } from "react";
import { HandIllustration } from "@/components/nails/hand-illustration";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function EmptyJournal(): ReactNode {
  return (
    <EmptyState
      illustration={<HandIllustration />}
      title="No manicures yet"
      message="Keep every set, shade and accent nail. It all stays on this phone."
    >
      <Button label="Add a manicure" icon="add" onPress={() => router.navigate("/editor")} />
      <Button label="Import from photos" icon="photos" variant="secondary" onPress={() => router.navigate("/import")} />
      <Button
        label="Restore from a backup"
        variant="plain"
        size="small"
        onPress={() => router.navigate("/settings/backup")}
      />
    </EmptyState>
  );
}
