import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { getPhotoLabel } from "@/components/photos/photo-caption";
import { PhotoImage } from "@/components/ui/photo-image";
import { Pressable } from "@/components/ui/pressable";
import { mergeClassNames } from "@/components/ui/theme";
import type { Photo } from "@/domain/photo";

interface PhotoChoicesProps {
  photos: readonly Photo[];
  selectedPhotoId: string;
  onSelect: (photo: Photo) => void;
}

export function PhotoChoices({ photos, selectedPhotoId, onSelect }: PhotoChoicesProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Photos"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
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
  );
}
