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

/** A menu in a sheet, which closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { onClose } = sheetProps;
  return (
    <Sheet closeLabel="Cancel" {...sheetProps}>
      <ScrollView alwaysBounceVertical={false}>
        <ListGroup>
          {actions.map(({ label, icon, isDestructive, isSelected, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              color={isDestructive ? "destructive" : "foreground"}
              role={isSelected === undefined ? "button" : "radio"}
              aria-checked={isSelected}
              trailing={isSelected ? <Icon name="check" color="primary" /> : null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </ListGroup>
      </ScrollView>
    </Sheet>
  );
}
