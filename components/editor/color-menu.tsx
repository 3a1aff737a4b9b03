import type { ReactNode } from "react";
import { checkColorLimit, useColorActions } from "@/components/editor/use-color-actions";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { getPolishName, type PolishColor } from "@/domain/color";
import { insertColor, removeColor } from "@/domain/draft-colors";
import { moveItem } from "@/domain/move-item";
import { setDraftFields, updateDraftFields, useRecordDraftStore } from "@/store/record-draft";
import { showToast } from "@/store/toast";

interface ColorMenuProps {
  color: PolishColor;
  colors: readonly PolishColor[];
  onClose: () => void;
}

export function ColorMenu({ color, colors, onClose }: ColorMenuProps): ReactNode {
  const { openColorForm } = useColorActions();
  const index = colors.indexOf(color);
  const moveColor = (offset: number): void => setDraftFields({ colors: moveItem(colors, color.id, offset) });
  const actions: (SheetAction | false)[] = [
    { label: "Edit color", icon: "edit", onPress: () => openColorForm({ colorId: color.id }) },
    index > 0 && { label: "Move up", icon: "arrow-up", onPress: () => moveColor(-1) },
    index < colors.length - 1 && { label: "Move down", icon: "arrow-down", onPress: () => moveColor(1) },
    { label: "Remove color", icon: "delete", isDestructive: true, onPress: () => removeWithUndo(color, index) },
  ];
  return (
    <ActionSheet
      isVisible
      title={getPolishName(color)}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}

function removeWithUndo(color: PolishColor, index: number): void {
  const coloredNails = useRecordDraftStore.getState().draft?.fields.nails.filter((nail) => nail.colorId === color.id);
  updateDraftFields((fields) => removeColor(fields, color.id));

  function restoreColor(): void {
    if (checkColorLimit()) {
      updateDraftFields((fields) => insertColor(fields, color, coloredNails ?? [], index));
    }
  }
  showToast({ message: "Color removed", action: { label: "Undo", onPress: restoreColor } });
}
