import type { ReactNode } from "react";
import type { LibraryPermission } from "@/adapters/photo-library";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ModalHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { closeScreen } from "@/components/ui/navigation";
import { OpenSettingsButton } from "@/components/ui/open-settings-button";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SkeletonGroup } from "@/components/ui/skeleton";
import type { QueryResult } from "@/hooks/use-database-query";

interface LibraryPermissionScreenProps {
  permission: QueryResult<LibraryPermission>;
  onRequest: () => void;
}

export function LibraryPermissionScreen({ permission, onRequest }: LibraryPermissionScreenProps): ReactNode {
  const isDenied = permission.data === "denied";
  return (
    <ScrollScreen
      header={<ModalHeader title="Import" cancelAction={{ label: "Cancel", onPress: closeScreen }} />}
      footer={permission.data && (isDenied ? <OpenSettingsButton /> : <Button label="Continue" onPress={onRequest} />)}
    >
      {/* An empty skeleton, because the next screen can be either the explanation or the grid. */}
      <QueryContent query={permission} skeleton={<SkeletonGroup>{[]}</SkeletonGroup>}>
        {() => (isDenied ? <DenialNotice /> : <Explanation />)}
      </QueryContent>
    </ScrollScreen>
  );
}

function DenialNotice(): ReactNode {
  return (
    <EmptyState
      icon="lock"
      title="Photo access is off"
      message="Topcoat needs to see your photos and their dates to import them. Allow access in Settings, then come back. Your photos never leave this phone."
    />
  );
}

function Explanation(): ReactNode {
  return (
    <>
      <EmptyState
        icon="photos"
        title="Bring in your history"
        message="Turn the nail photos you already have into a journal. Next, your phone will ask for access to them."
      />
      <ListGroup>
        <ListRow icon="check-circle" title="You choose" subtitle="Only the photos you pick are imported." />
        <ListRow icon="calendar" title="Dated for you" subtitle="Each one is filed under the day it was taken." />
        <ListRow icon="lock" title="Private" subtitle="Your photos never leave this phone." />
      </ListGroup>
    </>
  );
}
