import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openSampler } from "@/components/sampler/open-sampler";
import { Icon } from "@/components/ui/icon";
import { PhotoImage } from "@/components/ui/photo-image";
import { Pressable } from "@/components/ui/pressable";
import { SCREEN_MARGIN } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { listIdeas } from "@/db/ideas";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** The photos of the open ideas, each of which opens the Color Sampler. Renders nothing when there are none. */
export function IdeaPhotos({ onSample }: { onSample: (hex: string) => void }): ReactNode {
  const { data: ideas = [] } = useDatabaseQuery(listIdeas, "open");
  const items = ideas.flatMap((idea) => idea.photos.map((photo, index) => ({ idea, photo, position: index + 1 })));
  if (items.length === 0) {
    return null;
  }

  return (
    <Section title="Match a wishlist photo">
      <View className="-mx-4 h-20">
        <FlashList
          horizontal
          data={items}
          keyExtractor={({ photo }) => photo.id}
          renderItem={({ item: { idea, photo, position } }) => (
            <Pressable
              aria-label={`Pick a shade from ${idea.title || "an idea"}, photo ${position}`}
              onPress={() =>
                openSampler({
                  photos: idea.photos,
                  initialPhotoId: photo.id,
                  confirmLabel: "Find this shade",
                  onConfirm: onSample,
                })
              }
              className="mr-2"
            >
              <PhotoImage fileName={photo.fileName} className="size-20 rounded-xl border-continuous" />
              <View className="absolute right-1 bottom-1 size-6 items-center justify-center rounded-full bg-scrim/55">
                <Icon name="eyedropper" size={14} color="on-scrim" />
              </View>
            </Pressable>
          )}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        />
      </View>
    </Section>
  );
}
