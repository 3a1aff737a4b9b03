import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useMoreApps } from "@/hooks/use-more-apps";
import { showErrorToast } from "@/store/toast";

function openStorePage(storeUrl: string): void {
  openURL(storeUrl).catch((error: unknown) => showErrorToast(error, "Couldn’t open the store. Give it another try."));
}

export function MoreAppsSection(): ReactNode {
  const listings = useMoreApps();
  if (listings.length === 0) {
    return null;
  }
  return (
    <Section title="More apps">
      <ListGroup>
        {listings.map(({ name, description, storeUrl }, index) => (
          <ListRow
            key={index}
            role="link"
            title={name}
            subtitle={description}
            trailing={<Icon name="external-link" size={18} color="muted" />}
            onPress={() => openStorePage(storeUrl)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
