import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";

/** The explanation below a group of rows or a field. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="footnote" color="muted" className="px-1 pt-2">
      {children}
    </Text>
  );
}
