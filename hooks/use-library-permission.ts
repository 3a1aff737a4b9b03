import { useState } from "react";
import type { LibraryPermission } from "@/adapters/photo-library";
import { useAdapters } from "@/hooks/use-adapters";
import type { QueryResult } from "@/hooks/use-database-query";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";

/** Reads the permission on mount and on each return to the foreground. Only `requestPermission` prompts. */
export function useLibraryPermission(): QueryResult<LibraryPermission> & { requestPermission: () => void } {
  const { photoLibrary } = useAdapters();
  const [state, setState] = useState<LibraryPermission | "failed">();

  function applyResult(result: Promise<LibraryPermission>): void {
    result.then(setState, () => setState("failed"));
  }

  function readPermission(): void {
    applyResult(photoLibrary.getPermission());
  }

  useForegroundEffect(readPermission);

  return {
    data: state === "failed" ? undefined : state,
    hasFailed: state === "failed",
    retry: readPermission,
    requestPermission: () => applyResult(photoLibrary.requestPermission()),
  };
}
