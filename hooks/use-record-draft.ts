import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useAdapters } from "@/hooks/use-adapters";
import { useSettings } from "@/hooks/use-settings";
import { type EditorTarget, type OpenedDraft, openRecordDraft } from "@/services/open-record-draft";
import { useRecordDraftStore } from "@/store/record-draft";

type RecordDraftState =
  | ({ status: "open" } & OpenedDraft)
  | { status: "loading" | "missing" }
  | { status: "failed"; retry: () => void };

/** Opens the draft for `target` in the record draft store, and closes it on unmount. */
export function useRecordDraft(target: EditorTarget): RecordDraftState {
  const adapters = useAdapters();
  const { defaultCurrency } = useSettings();
  const isFocused = useIsFocused();
  const [result, setResult] = useState<{ id: string; isRestored: boolean } | "missing" | "failed" | null>(null);
  const opened = typeof result === "object" ? result : null;
  const openedId = opened?.id;
  const storedDraft = useRecordDraftStore((state) => state.draft);
  const isOwnDraft = storedDraft?.initialRecord.id === openedId;
  const draft = isOwnDraft ? storedDraft : null;

  // A second editor, as after a double tap, takes over the store. This one opens again when it regains the focus.
  const needsOpening = isFocused && draft === null && typeof result !== "string";
  const openDraft = useEffectEvent(() => openRecordDraft(adapters, target, defaultCurrency));
  useEffect(() => {
    if (!needsOpening) {
      return undefined;
    }
    let isSuperseded = false;
    openDraft().then(
      (openedDraft) => {
        if (!isSuperseded) {
          useRecordDraftStore.setState({ draft: openedDraft?.draft ?? null });
          setResult(
            openedDraft ? { id: openedDraft.draft.initialRecord.id, isRestored: openedDraft.isRestored } : "missing",
          );
        }
      },
      () => setResult("failed"),
    );
    return () => {
      isSuperseded = true;
    };
  }, [needsOpening]);

  useEffect(
    () => () =>
      useRecordDraftStore.setState((state) => (state.draft?.initialRecord.id === openedId ? { draft: null } : state)),
    [openedId],
  );

  if (draft !== null && opened !== null) {
    return { status: "open", draft, isRestored: opened.isRestored };
  }
  if (result === "failed") {
    return { status: "failed", retry: () => setResult(null) };
  }
  return { status: result === "missing" ? "missing" : "loading" };
}
