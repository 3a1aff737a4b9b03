import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { Button } from "@/components/ui/button";
import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { NextIdeaCard } from "@/components/wishlist/next-idea-card";
import { SomedayIdeaRow } from "@/components/wishlist/someday-idea-row";
import { type ScrollViewRef, SortableIdeaList } from "@/components/wishlist/sortable-idea-list";
import { type Idea, IDEA_PIN_LABELS, type IdeaPin } from "@/domain/idea";
import type { IdeaOrder } from "@/hooks/use-idea-order";
import { showToast } from "@/store/toast";

/** `Sortable.Grid` does not virtualize its items, so a section mounts `pageSize` of them at a time. */
const SECTIONS = {
  next: { Item: NextIdeaCard, pageSize: 5, rowGap: 12, className: "" },
  someday: { Item: SomedayIdeaRow, pageSize: 20, rowGap: 0, className: "rounded-2xl border-continuous bg-card" },
};

const EMPTY_HINTS = {
  next: { icon: "pin", text: "Pin an idea to have it ready for your next appointment." },
  someday: { icon: "sparkles", text: "Seen a look you love? Tap + to keep it for later." },
} as const;

interface IdeaSectionProps {
  pin: IdeaPin;
  order: IdeaOrder;
  /** During a search, replaces `order.ideas` with a subset that cannot be reordered. */
  matches: Idea[] | null;
  scrollViewRef: ScrollViewRef;
}

export function IdeaSection({ pin, order, matches, scrollViewRef }: IdeaSectionProps): ReactNode {
  const { Item, pageSize, rowGap, className } = SECTIONS[pin];
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const ideas = (matches ?? order.ideas).filter((idea) => idea.pin === pin);
  const title = IDEA_PIN_LABELS[pin];

  function reorderIdea(ideaId: string, index: number): void {
    // An idea that a move action takes past the last mounted item must stay mounted.
    setVisibleCount((count) => Math.max(count, index + 1));
    void order.submitMove({ ideaId, pin, index });
  }

  async function togglePin(ideaId: string): Promise<void> {
    const index = order.ideas.filter((idea) => idea.pin === pin).findIndex((idea) => idea.id === ideaId);
    playHaptic("impact");
    if (await order.submitMove({ ideaId, pin: pin === "next" ? "someday" : "next", index: 0 })) {
      showToast({
        message: pin === "next" ? "Moved to Someday" : "Pinned as Next",
        action: { label: "Undo", onPress: () => void order.submitMove({ ideaId, pin, index }) },
      });
    }
  }

  function renderIdea(idea: Idea, index: number): ReactNode {
    return (
      <Item
        key={idea.id}
        idea={idea}
        index={index}
        ideaCount={ideas.length}
        isSortable={matches === null && ideas.length > 1}
        onReorder={(targetIndex) => reorderIdea(idea.id, targetIndex)}
        onTogglePin={() => void togglePin(idea.id)}
      />
    );
  }

  if (ideas.length === 0) {
    return matches === null && <EmptySection pin={pin} />;
  }
  const visibleIdeas = ideas.slice(0, visibleCount);
  return (
    <Sortable.Layer>
      <Section title={ideas.length > pageSize ? `${title} · ${ideas.length}` : title}>
        <View className={className} style={{ rowGap }}>
          {matches === null ? (
            <SortableIdeaList
              // The grid keeps its own order, which only a remount resets when `ideas` is the same as before the drag.
              key={order.failureCount}
              ideas={visibleIdeas}
              rowGap={rowGap}
              scrollViewRef={scrollViewRef}
              renderIdea={renderIdea}
              onReorder={reorderIdea}
            />
          ) : (
            visibleIdeas.map(renderIdea)
          )}
        </View>
        {ideas.length > visibleCount && (
          <Button
            label="Show more"
            aria-label={`Show more ${title} ideas`}
            icon="chevron-down"
            variant="plain"
            size="small"
            className="mt-1"
            onPress={() => setVisibleCount(visibleCount + pageSize)}
          />
        )}
      </Section>
    </Sortable.Layer>
  );
}

function EmptySection({ pin }: { pin: IdeaPin }): ReactNode {
  const { icon, text } = EMPTY_HINTS[pin];
  return (
    <Section title={IDEA_PIN_LABELS[pin]}>
      <View className="flex-row items-center gap-3 rounded-2xl border border-dashed border-continuous border-border p-4">
        <Icon name={icon} color="primary" />
        <Text variant="subhead" color="muted" className="flex-1">
          {text}
        </Text>
      </View>
    </Section>
  );
}
