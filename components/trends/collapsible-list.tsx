import { type ReactNode, useState } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";

const COLLAPSED_ROW_COUNT = 4;

/** A section that shows the first of its `rows` until the user asks for the rest. */
export function CollapsibleList({ title, rows }: { title: string; rows: readonly ReactNode[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? "Show less" : "Show more";
  const action = { label, "aria-label": `${label}, ${title}`, onPress: () => setIsExpanded(!isExpanded) };
  return (
    <Section title={title} action={rows.length > COLLAPSED_ROW_COUNT ? action : undefined}>
      <ListGroup>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</ListGroup>
    </Section>
  );
}
