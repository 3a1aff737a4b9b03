import type { ReactNode } from "react";
import { RecordCover } from "@/components/journal/record-cover";
import { openRecord } from "@/components/record/open-record";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import type { RecordDetail } from "@/db/record-detail";
import { formatDisplayDate } from "@/domain/calendar-date";

/** Links to the record and the idea that a record came from. Renders nothing when it has neither. */
export function RecordOrigin({ sourceRecord, idea }: Omit<RecordDetail, "record">): ReactNode {
  if (sourceRecord === null && idea === null) {
    return null;
  }
  return (
    <Section title="Where it started">
      <ListGroup>
        {sourceRecord && (
          <ListRow
            title="Worn again from"
            subtitle={formatDisplayDate(sourceRecord.date, "long")}
            leading={<RecordCover record={sourceRecord} className="size-11 rounded-xl" />}
            onPress={() => openRecord(sourceRecord.id)}
          />
        )}
        {idea && (
          <ListRow
            title="From your wishlist"
            subtitle={idea.title}
            icon="sparkles"
            onPress={() => openIdeaEditor(idea.id)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
