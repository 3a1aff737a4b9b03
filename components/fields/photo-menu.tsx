import type { ReactNode } from "react";
import { openPhotoViewer } from "@/components/photos/open-photo-viewer";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { moveItem } from "@/domain/move-item";
import { type Photo, PHOTO_ROLE_LABELS, PHOTO_ROLES } from "@/domain/photo";

const ROLE_ICONS = { finished: "sparkles", before: "history", closeup: "zoom-in", other: "photo" } as const;

export interface PhotoListProps {
  photos: readonly Photo[];
  /** Receives a reordered, relabeled or shortened list. */
  onChange: (photos: Photo[]) => void;
  /** Shows each photo's role and lets the user change it. */
  showsRoles?: boolean;
  /** Adds `sampleLabel` to each photo's menu. */
  onSample?: (photo: Photo) => void;
  sampleLabel?: string;
}

interface PhotoMenuProps extends PhotoListProps {
  photo: Photo;
  onClose: () => void;
}

export function formatPhotoPosition(index: number, photoCount: number): string {
  return `Photo ${index + 1} of ${photoCount}`;
}

export function PhotoMenu({
  photo,
  photos,
  showsRoles,
  onChange,
  onSample,
  sampleLabel = "Pick a shade",
  onClose,
}: PhotoMenuProps): ReactNode {
  const index = photos.indexOf(photo);
  const roleActions = PHOTO_ROLES.map((role) => ({
    label: PHOTO_ROLE_LABELS[role],
    icon: ROLE_ICONS[role],
    isSelected: role === photo.role,
    onPress: () => onChange(photos.map((other) => (other === photo ? { ...photo, role } : other))),
  }));
  const actions: (SheetAction | false | undefined)[] = [
    ...(showsRoles ? roleActions : []),
    { label: "View photo", icon: "expand", onPress: () => openPhotoViewer({ photos, initialIndex: index }) },
    onSample && { label: sampleLabel, icon: "eyedropper", onPress: () => onSample(photo) },
    index > 0 && { label: "Move earlier", icon: "arrow-left", onPress: () => onChange(moveItem(photos, photo.id, -1)) },
    index < photos.length - 1 && {
      label: "Move later",
      icon: "arrow-right",
      onPress: () => onChange(moveItem(photos, photo.id, 1)),
    },
    {
      label: "Remove photo",
      icon: "delete",
      isDestructive: true,
      onPress: () => onChange(photos.filter((other) => other !== photo)),
    },
  ];
  return (
    <ActionSheet
      isVisible
      title={formatPhotoPosition(index, photos.length)}
      actions={actions.filter((action) => typeof action === "object")}
      onClose={onClose}
    />
  );
}
