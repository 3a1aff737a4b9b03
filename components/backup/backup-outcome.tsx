import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { describeOutcome } from "@/components/backup/describe-outcome";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { EmptyState } from "@/components/ui/empty-state";
import { playHaptic } from "@/components/ui/haptics";
import { StackHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import type { BackupOperation, BackupOutcome } from "@/hooks/use-backup";

interface BackupOutcomeViewProps {
  outcome: BackupOutcome;
  onRetry: (operation: BackupOperation) => void;
  onDismiss: () => void;
}

export function BackupOutcomeView(props: BackupOutcomeViewProps): ReactNode {
  const { status } = props.outcome;
  const { details, ...summary } = describeOutcome(props.outcome);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary.title);
    if (status !== "cancelled") {
      playHaptic(status === "failed" ? "error" : "success");
    }
  }, [status, summary.title]);

  return (
    <ScrollScreen header={<StackHeader title="Backup" />} footer={<OutcomeActions {...props} />}>
      <EmptyState {...summary} />
      <ListGroup>{details.map((detail) => detail && <ListRow key={detail.title} {...detail} />)}</ListGroup>
    </ScrollScreen>
  );
}

function OutcomeActions({ outcome, onRetry, onDismiss }: BackupOutcomeViewProps): ReactNode {
  if (outcome.status === "saved") {
    return <Button label="Done" onPress={onDismiss} />;
  }
  if (outcome.status === "restored") {
    return <Button label="Open my journal" onPress={() => router.dismissTo("/")} />;
  }
  return (
    <ButtonRow>
      <Button label="Close" variant="secondary" onPress={onDismiss} />
      <Button label="Try again" onPress={() => onRetry(outcome.operation)} />
    </ButtonRow>
  );
}
