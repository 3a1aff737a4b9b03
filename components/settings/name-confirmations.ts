import type { ConfirmationRequest } from "@/adapters/dialogs";
import { NAME_LABELS } from "@/components/settings/name-labels";
import type { NameTable } from "@/db/names";
import { formatUsage, type NameUsage } from "@/domain/name-usage";

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: "Discard the new name?",
  message: "It hasn’t been saved yet.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

export function buildMergeConfirmation(source: NameUsage, target: NameUsage): ConfirmationRequest {
  const usageText = formatUsage(source);
  const effect =
    usageText === null
      ? `Nothing uses “${source.name}”, so it`
      : `${usageText} will move to “${target.name}”, and “${source.name}”`;
  return {
    title: `Merge into “${target.name}”?`,
    message: `${effect} will be removed. You can’t undo this.`,
    confirmLabel: "Merge",
    cancelLabel: "Cancel",
    isDestructive: true,
  };
}

export function buildDeleteConfirmation(table: NameTable, usage: NameUsage): ConfirmationRequest {
  const { noun } = NAME_LABELS[table];
  const usageText = formatUsage(usage);
  return {
    title: `Delete “${usage.name}”?`,
    message:
      usageText === null
        ? `Nothing uses this ${noun}.`
        : `This takes the ${noun} off ${usageText}. Nothing else is deleted. You can’t undo this.`,
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
    isDestructive: true,
  };
}
