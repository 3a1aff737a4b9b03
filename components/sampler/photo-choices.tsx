import { type ComponentRef, type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";
import { getPhotoLabel } from "@/components/photos/photo-caption";
import { PhotoImage } from "@/components/ui/photo-image";
import { Pressable } from "@/components/ui/pressable";
import { mergeClassNames } from "@/components/ui/theme";
import type { Photo } from "@/domain/photo";

/** The width of a thumbnail and the gap after it, in points. */
const CHOICE_STRIDE = 56;

interface PhotoChoicesProps {
  photos: readonly Photo[];
  selectedPhotoId: string;
  onSelect: (photo: Photo) => void;
}

export function PhotoChoices({ photos, selectedPhotoId, onSelect }: PhotoChoicesProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToSelection(): void {
    const selectedIndex = photos.findIndex(({ id }) => id === selectedPhotoId);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 2) * CHOICE_STRIDE, animated: false });
  }

  return (
    <View role="radiogroup" aria-label="Photos">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={scrollToSelection}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-1 px-4 pt-3"
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="radio"
            aria-label={getPhotoLabel(photos, index)}
            aria-checked={photo.id === selectedPhotoId}
            onPress={() => onSelect(photo)}
            className={mergeClassNames(
              "size-13 rounded-xl border-2 border-continuous p-0.5",
              photo.id === selectedPhotoId ? "border-primary" : "border-transparent",
            )}
          >
            <PhotoImage fileName={photo.fileName} className="flex-1 rounded-lg" />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
