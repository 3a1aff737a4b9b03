import groupBy from "lodash-es/groupBy";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";

export interface SheetAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a check mark. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu in a sheet, which closes when an action is chosen. Options and commands get a card each. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { onClose } = sheetProps;
  const actionsByRole = groupBy(actions, getActionRole);
  return (
    <Sheet closeLabel="Cancel" {...sheetProps}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3">
        {Object.entries(actionsByRole).map(([role, roleActions]) => (
          <ListGroup key={role}>
            {roleActions.map((action) => (
              <ActionRow key={action.label} action={action} onClose={onClose} />
            ))}
          </ListGroup>
        ))}
      </ScrollView>
    </Sheet>
  );
}

function getActionRole({ isSelected }: SheetAction): "button" | "radio" {
  return isSelected === undefined ? "button" : "radio";
}

function ActionRow({ action, onClose }: { action: SheetAction; onClose: () => void }): ReactNode {
  const { label, icon, isDestructive, isSelected, onPress } = action;
  return (
    <ListRow
      title={label}
      icon={icon}
      color={isDestructive ? "destructive" : "foreground"}
      role={getActionRole(action)}
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" color="primary" /> : null}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
}
