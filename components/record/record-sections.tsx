import type { ReactNode } from "react";
import { View } from "react-native";
import { HandDiagram } from "@/components/nails/hand-diagram";
import { NoteLegend } from "@/components/nails/note-legend";
import { openPolish } from "@/components/polishes/open-polish";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { getPolishKey, getPolishName, type PolishColor } from "@/domain/color";
import { formatColorPositions } from "@/domain/nail-labels";
import type { ManicureRecord } from "@/domain/record";

/** One section for each of the colors, nails, technique, notes and tags that `record` has. */
export function RecordSections({ record }: { record: ManicureRecord }): ReactNode {
  const { colors, nails, technique, notes, tagNames } = record;
  return (
    <>
      {colors.length > 0 && (
        <Section title="Colors">
          <ListGroup>
            {colors.map((color) => (
              <ColorRow key={color.id} color={color} record={record} />
            ))}
          </ListGroup>
        </Section>
      )}
      {nails.length > 0 && (
        <Section title="Nails">
          <Card className="gap-3 p-4">
            <HandDiagram design={record} />
            <NoteLegend nails={nails} />
          </Card>
        </Section>
      )}
      {technique !== "" && <TextSection title="Technique" text={technique} />}
      {notes !== "" && <TextSection title="Notes" text={notes} />}
      {tagNames.length > 0 && (
        <Section title="Tags">
          <View className="flex-row flex-wrap gap-2">
            {tagNames.map((tagName) => (
              <Pill key={tagName} label={tagName} />
            ))}
          </View>
        </Section>
      )}
    </>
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

function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Section title={title}>
      <Card className="px-4 py-3">
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
