import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";

export function RecordActions({ recordId }: { recordId: string }): ReactNode {
  return (
    <ButtonRow>
      <Button
        label="Salon View"
        icon="expand"
        onPress={() => router.navigate({ pathname: "/salon-view", params: { recordId } })}
      />
      <Button
        label="Wear Again"
        icon="repeat"
        variant="secondary"
        onPress={() => router.navigate({ pathname: "/editor", params: { sourceRecordId: recordId } })}
      />
    </ButtonRow>
  );
}
