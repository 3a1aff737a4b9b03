import { useState } from "react";
import type { ManicureRecord, Rating, RatingField } from "@/domain/record";
import { useAdapters } from "@/hooks/use-adapters";
import { rateRecord, setFavorite } from "@/services/update-record";
import { showErrorToast } from "@/store/toast";

interface OptimisticRecord {
  record: ManicureRecord;
  changeRating: (field: RatingField, rating: Rating | null) => void;
  toggleFavorite: () => void;
}

/**
 * Shows a new rating or favorite until the next `storedRecord` arrives, and reverts it when the write fails.
 * React's `useOptimistic` would revert between the end of the write and the end of the refetch.
 */
export function useOptimisticRecord(storedRecord: ManicureRecord): OptimisticRecord {
  const adapters = useAdapters();
  const [pending, setPending] = useState<{ base: ManicureRecord; changed: ManicureRecord } | null>(null);
  const record = pending?.base === storedRecord ? pending.changed : storedRecord;

  function showChanges(changes: Partial<ManicureRecord>, write: Promise<void>, failureMessage: string): void {
    setPending({ base: storedRecord, changed: { ...record, ...changes } });
    write.catch((error: unknown) => {
      setPending(null);
      showErrorToast(error, failureMessage);
    });
  }

  return {
    record,
    changeRating(field, rating) {
      const write = rateRecord(adapters, record.id, field, rating);
      showChanges({ [field]: rating }, write, "Couldn’t save your rating. Try again.");
    },
    toggleFavorite() {
      const favorite = !record.favorite;
      const write = setFavorite(adapters, record.id, favorite);
      showChanges({ favorite }, write, "Couldn’t update your favorites. Try again.");
    },
  };
}
