import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordCover } from "@/components/journal/record-cover";
import { openRecord } from "@/components/record/open-record";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroupItem } from "@/components/ui/list-group-item";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { closeScreen } from "@/components/ui/navigation";
import { SCREEN_MARGIN, useBottomPadding } from "@/components/ui/screen";
import { useIsLargeText } from "@/components/ui/theme";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { formatDisplayDate } from "@/domain/calendar-date";
import { formatIdeaTitle } from "@/domain/idea";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { type DoneIdea, listDoneIdeas } from "@/services/wishlist";

export function DoneIdeasScreen(): ReactNode {
  const query = useDatabaseQuery(listDoneIdeas);
  const paddingBottom = useBottomPadding();
  const emptyState = (
    <EmptyState
      icon="check-circle"
      title="Nothing done yet"
      message="Mark an idea as done once you wear it, and it shows up here."
    >
      <Button label="Back to wishlist" variant="secondary" onPress={closeScreen} />
    </EmptyState>
  );

  return (
    <ListScreen header={<StackHeader title="Done" />} query={query} emptyState={emptyState}>
      {(doneIdeas) => (
        <FlashList
          data={doneIdeas}
          keyExtractor={({ idea }) => idea.id}
          renderItem={({ item, index }) => (
            <ListGroupItem index={index} itemCount={doneIdeas.length}>
              <DoneIdeaRow {...item} />
            </ListGroupItem>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        />
      )}
    </ListScreen>
  );
}

function DoneIdeaRow({ idea, record }: DoneIdea): ReactNode {
  const title = formatIdeaTitle(idea);
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center pr-1">
      <View className="-mr-4 flex-1">
        <ListRow
          title={title}
          titleWeight="semibold"
          subtitle={`Worn ${formatDisplayDate(record.date, "medium")}`}
          leading={
            !isLargeText && <RecordCover record={record} className="my-0.5 size-14 rounded-xl border-continuous" />
          }
          trailing={null}
          onPress={() => openRecord(record.id)}
        />
      </View>
      <IconButton
        icon="edit"
        variant="plain"
        aria-label={`Edit idea, ${title}`}
        onPress={() => openIdeaEditor(idea.id)}
      />
    </View>
  );
}
