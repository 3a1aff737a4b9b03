import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SCREEN_MARGIN, useBottomPadding } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { IdeaDraftBanner } from "@/components/wishlist/idea-draft-banner";
import { IdeaSection } from "@/components/wishlist/idea-section";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { IDEA_PINS } from "@/domain/idea";
import { searchIdeas } from "@/domain/wishlist";
import { useIdeaOrder } from "@/hooks/use-idea-order";
import type { Wishlist } from "@/services/wishlist";

/** The search field appears from this number of open ideas. */
const MIN_SEARCHABLE_COUNT = 12;

/** Has its own scroll view, because scrolling during a drag needs an animated ref. */
export function WishlistContent({ openIdeas, doneCount }: Wishlist): ReactNode {
  const order = useIdeaOrder(openIdeas);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomPadding();
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());
  const matches = query === "" ? null : searchIdeas(order.ideas, query);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    >
      <IdeaDraftBanner />
      {(openIdeas.length >= MIN_SEARCHABLE_COUNT || searchText !== "") && (
        <SearchField
          aria-label="Search ideas"
          placeholder="Title, note or tag"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {openIdeas.length > 0 &&
        IDEA_PINS.map((pin) => (
          // The key also resets the section to its first page when a search starts or ends.
          <IdeaSection
            key={`${pin}-${matches === null}`}
            pin={pin}
            order={order}
            matches={matches}
            scrollViewRef={scrollViewRef}
          />
        ))}
      {matches?.length === 0 && (
        <EmptyState icon="search" title="No matches" message="Try a word from a title, a note or a tag.">
          <Button label="Show all ideas" variant="secondary" onPress={() => setSearchText("")} />
        </EmptyState>
      )}
      {matches === null && openIdeas.length === 0 && (
        <EmptyState
          icon="sparkles"
          title={doneCount > 0 ? "What’s next?" : "No ideas yet"}
          message="Save the looks you want to try, then show them at your next appointment."
        >
          <Button label="Add an idea" icon="add" onPress={() => openIdeaEditor()} />
        </EmptyState>
      )}
      {matches === null && doneCount > 0 && (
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
