import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon-names";
import { closeScreen } from "@/components/ui/navigation";
import { ScrollScreen } from "@/components/ui/scroll-screen";

/** For a full-screen photo route that a link opened without a photo. */
export function NoPhotoScreen({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState icon={icon} title="Choose a photo first" message={message}>
        <Button label="Close" variant="secondary" onPress={closeScreen} />
      </EmptyState>
    </ScrollScreen>
  );
}
