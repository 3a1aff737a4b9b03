import type { ReactNode } from "react";
import { View } from "react-native";
import { Separator } from "@/components/ui/list-group";
import { mergeClassNames } from "@/components/ui/theme";

interface ListGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `ListGroup`. */
export function ListGroupItem({ index, itemCount, children }: ListGroupItemProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden border-continuous bg-card",
        index === 0 && "rounded-t-2xl",
        index === itemCount - 1 && "rounded-b-2xl",
      )}
    >
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}
