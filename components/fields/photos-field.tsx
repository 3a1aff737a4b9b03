import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { formatPhotoPosition, type PhotoListProps, PhotoMenu } from "@/components/fields/photo-menu";
import { PendingPhotoTile, PhotoTile } from "@/components/fields/photo-tile";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { OpenSettingsButton } from "@/components/ui/open-settings-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";
import type { PhotoIntake } from "@/hooks/use-photo-intake";

const SOURCES = [
  { source: "camera", label: "Camera", icon: "camera" },
  { source: "library", label: "Library", icon: "photos" },
] as const;

interface PhotosFieldProps extends PhotoListProps {
  /** From `useEditorSession`. */
  intake: PhotoIntake;
  error?: string;
}

/** A grid of photos, each with a menu, followed by the Camera and Library buttons. */
export function PhotosField({ intake, error, ...listProps }: PhotosFieldProps): ReactNode {
  const { photos, showsRoles = false } = listProps;
  const { failure, pendingCount } = intake;
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);
  const menuPhoto = photos.find((photo) => photo.id === menuPhotoId);

  const columnCount = useIsLargeText() ? 2 : 3;
  const tileCount = photos.length + pendingCount;
  const cellClassName = columnCount === 2 ? "w-1/2 p-1" : "w-1/3 p-1";
  const startsNewRow = tileCount % columnCount === 0;

  return (
    <View>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className={cellClassName}>
            <PhotoTile
              photo={photo}
              positionLabel={formatPhotoPosition(index, photos.length)}
              showsRole={showsRoles}
              onPress={() => setMenuPhotoId(photo.id)}
            />
          </View>
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <View key={index} className={cellClassName}>
            <PendingPhotoTile />
          </View>
        ))}
        {/* A full grid is tall enough to push a message below the buttons off the screen. */}
        {failure?.reason === "limit" && <FieldError message={failure.message} className="w-full px-2 pb-1" />}
        <View className={mergeClassNames("gap-2 p-1", startsNewRow ? "w-full flex-row" : "flex-1")}>
          {SOURCES.map(({ source, label, icon }) => (
            <Pressable
              key={source}
              aria-label={label}
              disabled={intake.isBusy}
              onPress={() => intake.addPhotos(source)}
              className={mergeClassNames(
                "min-h-11 grow items-center justify-center gap-0.5 rounded-2xl border-continuous bg-card p-1",
                startsNewRow && "min-h-16 flex-1",
                tileCount === 0 && "min-h-34 gap-2",
                intake.isBusy && "opacity-50",
              )}
            >
              <Icon name={icon} size={tileCount === 0 ? 32 : 22} color="primary" />
              <Text variant={tileCount === 0 ? "subhead" : "footnote"} weight="semibold" color="primary">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      {failure?.reason === "camera-denied" && <CameraDeniedNotice />}
      {failure?.reason === "error" && <FieldError message={failure.message} />}
      <FieldError message={error} />
      {menuPhoto && <PhotoMenu photo={menuPhoto} onClose={() => setMenuPhotoId(null)} {...listProps} />}
    </View>
  );
}

function CameraDeniedNotice(): ReactNode {
  return (
    <Card className="mt-2 gap-3 p-4">
      <Text role="alert" aria-live="polite" variant="subhead">
        Camera access is off. Turn it on in Settings, or choose a photo from your library.
      </Text>
      <OpenSettingsButton variant="secondary" size="small" />
    </Card>
  );
}
