import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/scroll-screen";

export function NotFoundScreen({
  title = "Nothing here",
  message = "This link doesn’t lead anywhere.",
}: {
  title?: string;
  message?: string;
}): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState icon="search" title={title} message={message}>
        <Button label="Go to Journal" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </ScrollScreen>
  );
}
