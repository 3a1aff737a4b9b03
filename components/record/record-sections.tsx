import type { ReactNode } from "react";
import { View } from "react-native";
import { HandDiagram } from "@/components/nails/hand-diagram";
import { NoteLegend } from "@/components/nails/note-legend";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { ManicureRecord } from "@/domain/record";

/** One section for each of the nails, technique, notes and tags that `record` has. */
export function RecordSections({ record }: { record: ManicureRecord }): ReactNode {
  const { nails, technique, notes, tagNames } = record;
  return (
    <>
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

function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Section title={title}>
      <Card className="px-4 py-3">
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
