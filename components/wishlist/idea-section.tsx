import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { type AnimatedRef, useReducedMotion } from "react-native-reanimated";
import type Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Button } from "@/components/ui/button";
import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { useBottomPadding } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { NextIdeaCard } from "@/components/wishlist/next-idea-card";
import { SomedayIdeaRow } from "@/components/wishlist/someday-idea-row";
import { IDEA_PIN_LABELS, type IdeaPin } from "@/domain/idea";
import type { IdeaOrder } from "@/hooks/use-idea-order";
import { showToast } from "@/store/toast";

/** The distance from the visible edge of the list at which a drag starts to scroll, in points. */
const AUTO_SCROLL_OFFSET = 64;

/** `Sortable.Grid` does not virtualize its items, so a section mounts `pageSize` of them at a time. */
const SECTIONS = {
  next: {
    Item: NextIdeaCard,
    pageSize: 5,
    rowGap: 12,
    className: "",
    icon: "pin",
    hint: "Pin an idea to have it ready for your next appointment.",
  },
  someday: {
    Item: SomedayIdeaRow,
    pageSize: 20,
    rowGap: 0,
    className: "rounded-2xl border-continuous bg-card",
    icon: "sparkles",
    hint: "Seen a look you love? Tap + to keep it for later.",
  },
} as const;

interface IdeaSectionProps {
  pin: IdeaPin;
  order: IdeaOrder;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function IdeaSection({ pin, order, scrollViewRef }: IdeaSectionProps): ReactNode {
  const { Item, pageSize, rowGap, className, icon, hint } = SECTIONS[pin];
  const [visibleCount, setVisibleCount] = useState<number>(pageSize);
  const isMotionReduced = useReducedMotion();
  const bottomPadding = useBottomPadding();
  const ideas = order.ideas.filter((idea) => idea.pin === pin);
  const title = IDEA_PIN_LABELS[pin];

  function reorderIdea(ideaId: string, index: number): void {
    // An idea that a move action takes past the last mounted item must stay mounted.
    setVisibleCount((count) => Math.max(count, index + 1));
    void order.submitMove({ ideaId, pin, index });
  }

  async function togglePin(ideaId: string, index: number): Promise<void> {
    playHaptic("impact");
    if (await order.submitMove({ ideaId, pin: pin === "next" ? "someday" : "next", index: 0 })) {
      showToast({
        message: pin === "next" ? "Moved to Someday" : "Pinned as Next",
        action: { label: "Undo", onPress: () => reorderIdea(ideaId, index) },
      });
    }
  }

  if (ideas.length === 0) {
    return (
      <Section title={title}>
        <View className="flex-row items-center gap-3 rounded-2xl border border-dashed border-continuous border-border p-4">
          <Icon name={icon} color="primary" />
          <Text variant="subhead" color="muted" className="flex-1">
            {hint}
          </Text>
        </View>
      </Section>
    );
  }
  return (
    <Sortable.Layer>
      <Section title={ideas.length > pageSize ? `${title} · ${ideas.length}` : title}>
        <View className={className}>
          <Sortable.Grid
            // The grid keeps its own order, which only a remount resets when `data` is the same as before the drag.
            key={order.failureCount}
            data={ideas.slice(0, visibleCount)}
            renderItem={({ item, index }) => (
              <Item
                idea={item}
                index={index}
                ideaCount={ideas.length}
                onReorder={(targetIndex) => reorderIdea(item.id, targetIndex)}
                onTogglePin={() => void togglePin(item.id, index)}
              />
            )}
            rowGap={rowGap}
            customHandle
            scrollableRef={scrollViewRef}
            autoScrollActivationOffset={[AUTO_SCROLL_OFFSET, AUTO_SCROLL_OFFSET + bottomPadding]}
            overDrag="vertical"
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            activeItemScale={isMotionReduced ? 1 : 1.02}
            inactiveItemOpacity={1}
            itemEntering={null}
            itemExiting={null}
            onDragStart={() => playHaptic("impact")}
            onOrderChange={() => playHaptic("selection")}
            onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && reorderIdea(key, toIndex)}
          />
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
