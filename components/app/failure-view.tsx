import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on no provider and no navigator. */
export function FailureView({ title, message, onRetry }: FailureViewProps): ReactNode {
  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow px-4 py-16">
      <EmptyState icon="warning" title={title} message={message}>
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
