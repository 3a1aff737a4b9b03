import type { ReactNode } from "react";
import { openPolish } from "@/components/polishes/open-polish";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Section } from "@/components/ui/section";
import { getPolishKey, getPolishName, type PolishColor } from "@/domain/color";
import { formatColorPositions } from "@/domain/nail-labels";
import type { ManicureRecord } from "@/domain/record";

/** Renders nothing when `record` has no colors. */
export function RecordColors({ record }: { record: ManicureRecord }): ReactNode {
  if (record.colors.length === 0) {
    return null;
  }
  return (
    <Section title="Colors">
      <ListGroup>
        {record.colors.map((color) => (
          <ColorRow key={color.id} color={color} record={record} />
        ))}
      </ListGroup>
    </Section>
  );
}

function ColorRow({ color, record }: { color: PolishColor; record: ManicureRecord }): ReactNode {
  const name = getPolishName(color);
  const details = [color.brand, color.hex].filter((detail) => detail !== "" && detail !== name).join(" · ");
  return (
    <ListRow
      title={name}
      titleWeight="semibold"
      subtitle={[details, formatColorPositions(record.nails, color.id)].filter(Boolean).join("\n")}
      leading={<NailSwatch fill={color.hex} shape={record.shape} />}
      onPress={() => openPolish(getPolishKey(color))}
    />
  );
}
