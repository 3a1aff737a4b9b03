import { router } from "expo-router";
import { openSampler } from "@/components/sampler/open-sampler";
import { insertColor, isColorLimitReached } from "@/domain/draft-colors";
import type { NailPosition } from "@/domain/nail";
import { COLOR_LIMIT_MESSAGE } from "@/domain/record-schema";
import { useAdapters } from "@/hooks/use-adapters";
import { updateDraftFields, useRecordDraftStore } from "@/store/record-draft";
import { showToast } from "@/store/toast";

interface ColorActions {
  /** Opens the form for the color `colorId`, or for a new color, which is then assigned to `nail`. */
  openColorForm: (options?: { colorId?: string; nail?: NailPosition }) => void;
  /** Opens the Color Sampler on the draft's photos. The sampled shade becomes a new color, assigned to `nail`. */
  sampleColor: (options?: { photoId?: string; nail?: NailPosition }) => void;
}

/** The ways to add or edit a color of the open record draft. At the color limit, adding shows a message instead. */
export function useColorActions(): ColorActions {
  const { generateId } = useAdapters();

  const sampleColor: ColorActions["sampleColor"] = ({ photoId, nail } = {}) => {
    const photos = useRecordDraftStore.getState().draft?.fields.photos ?? [];
    if (photos.length === 0) {
      showToast({ message: "Add a photo first, then pick a shade from it.", isError: true });
    } else if (checkColorLimit()) {
      openSampler({
        photos,
        initialPhotoId: photoId,
        confirmLabel: "Add color",
        onConfirm(hex) {
          const color = { id: generateId(), brand: "", code: "", hex };
          updateDraftFields((fields) => insertColor(fields, color, nail ? [nail] : []));
          const action = { label: "Add details", onPress: () => openColorForm({ colorId: color.id }) };
          showToast({ message: "Color added", action });
        },
      });
    }
  };

  return { openColorForm, sampleColor };
}

const openColorForm: ColorActions["openColorForm"] = ({ colorId, nail } = {}) => {
  if (colorId !== undefined) {
    router.navigate({ pathname: "/color", params: { colorId } });
  } else if (checkColorLimit()) {
    router.navigate({ pathname: "/color", params: nail && { hand: nail.hand, finger: nail.finger } });
  }
};

/** Returns true when the draft is below the color limit. Otherwise shows the limit in a toast. */
export function checkColorLimit(): boolean {
  const { draft } = useRecordDraftStore.getState();
  if (draft !== null && isColorLimitReached(draft.fields)) {
    showToast({ message: COLOR_LIMIT_MESSAGE, isError: true });
    return false;
  }
  return true;
}
