import { router } from "expo-router";
import type { ReactNode } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SCREEN_MARGIN, useBottomPadding } from "@/components/ui/screen";
import { IdeaDraftBanner } from "@/components/wishlist/idea-draft-banner";
import { IdeaSection } from "@/components/wishlist/idea-section";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { IDEA_PINS } from "@/domain/idea";
import { useIdeaOrder } from "@/hooks/use-idea-order";
import type { Wishlist } from "@/services/wishlist";

/** Has its own scroll view, because scrolling during a drag needs an animated ref. */
export function WishlistContent({ openIdeas, doneCount }: Wishlist): ReactNode {
  const order = useIdeaOrder(openIdeas);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomPadding();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    >
      <IdeaDraftBanner />
      {openIdeas.length > 0 ? (
        IDEA_PINS.map((pin) => <IdeaSection key={pin} pin={pin} order={order} scrollViewRef={scrollViewRef} />)
      ) : (
        <EmptyState
          icon="sparkles"
          title={doneCount > 0 ? "What’s next?" : "No ideas yet"}
          message="Save the looks you want to try, then show them at your next appointment."
        >
          <Button label="Add an idea" icon="add" onPress={() => openIdeaEditor()} />
        </EmptyState>
      )}
      {doneCount > 0 && (
        <ListGroup>
          <ListRow
            title="Done"
            icon="check-circle"
            value={String(doneCount)}
            onPress={() => router.navigate("/done-ideas")}
          />
        </ListGroup>
      )}
    </Animated.ScrollView>
  );
}
