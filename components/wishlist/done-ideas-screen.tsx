import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordCover } from "@/components/journal/record-cover";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Separator } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { closeScreen } from "@/components/ui/navigation";
import { QueryContent } from "@/components/ui/query-content";
import { Screen, SCREEN_MARGIN, useBottomPadding } from "@/components/ui/screen";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { formatDisplayDate } from "@/domain/calendar-date";
import { formatIdeaTitle } from "@/domain/idea";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { type DoneIdea, listDoneIdeas } from "@/services/wishlist";

export function DoneIdeasScreen(): ReactNode {
  const query = useDatabaseQuery(listDoneIdeas);
  const paddingBottom = useBottomPadding();
  const doneIdeas = query.data ?? [];
  const header = <StackHeader title="Done" />;

  if (doneIdeas.length === 0) {
    return (
      <ScrollScreen header={header}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="check-circle"
              title="Nothing done yet"
              message="Mark an idea as done once you wear it, and it shows up here."
            >
              <Button label="Back to wishlist" variant="secondary" onPress={closeScreen} />
            </EmptyState>
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={doneIdeas}
        keyExtractor={({ idea }) => idea.id}
        renderItem={({ item, index }) => (
          <View
            className={mergeClassNames(
              "overflow-hidden border-continuous bg-card",
              index === 0 && "rounded-t-2xl",
              index === doneIdeas.length - 1 && "rounded-b-2xl",
            )}
          >
            {index > 0 && <Separator />}
            <DoneIdeaRow {...item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      />
    </Screen>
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
          onPress={() => router.navigate({ pathname: "/record/[id]", params: { id: record.id } })}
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
