import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { ColorForm } from "@/components/editor/color-form";
import type { Polish } from "@/domain/color";
import { insertColor, replaceColor } from "@/domain/draft-colors";
import { NAIL_POSITIONS } from "@/domain/nail";
import { useAdapters } from "@/hooks/use-adapters";
import { updateDraftFields, useRecordDraftStore } from "@/store/record-draft";

export type ColorScreenProps = Partial<Record<"colorId" | "hand" | "finger", string>>;

/** Edits the color `colorId` of the open draft, or adds a color and assigns it to the nail at `hand` and `finger`. */
export function ColorScreen({ colorId, hand, finger }: ColorScreenProps): ReactNode {
  const { generateId } = useAdapters();
  // The form works on the fields as it opened them, so it does not change while it animates away.
  const [initialFields] = useState(useRecordDraftStore((state) => state.draft?.fields));
  const [id] = useState(colorId ?? generateId());
  if (initialFields === undefined) {
    return <Redirect href="/" />;
  }

  function savePolish(polish: Polish): void {
    const color = { ...polish, id };
    const positions = NAIL_POSITIONS.filter((position) => position.hand === hand && position.finger === finger);
    updateDraftFields((fields) =>
      fields.colors.some((other) => other.id === id)
        ? replaceColor(fields, color)
        : insertColor(fields, color, positions),
    );
  }

  const { photos, colors } = initialFields;
  const initialPolish = colors.find((color) => color.id === id);
  return <ColorForm initialPolish={initialPolish} photos={photos} colors={colors} onSubmit={savePolish} />;
}
