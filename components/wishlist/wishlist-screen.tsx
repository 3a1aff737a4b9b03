import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { WishlistContent } from "@/components/wishlist/wishlist-content";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { getWishlist } from "@/services/wishlist";
import { hideToast } from "@/store/toast";

/** Undo applies to this screen's list, so its toast must not follow the user to another screen. */
function hideToastOnBlur(): () => void {
  return hideToast;
}

export function WishlistScreen(): ReactNode {
  const query = useDatabaseQuery(getWishlist);
  useFocusEffect(hideToastOnBlur);
  const header = (
    <TabHeader title="Wishlist">
      <IconButton icon="add" variant="primary" aria-label="New idea" onPress={() => openIdeaEditor()} />
    </TabHeader>
  );

  return (
    <ListScreen header={header} query={query}>
      {(wishlist) => <WishlistContent {...wishlist} />}
    </ListScreen>
  );
}
