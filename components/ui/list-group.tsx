import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";

export function Separator(): ReactNode {
  return <View className="mx-4 h-px bg-border/70" />;
}

/** A card with a separator between each two of its rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
