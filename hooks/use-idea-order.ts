import { useState } from "react";
import type { Idea } from "@/domain/idea";
import { applyIdeaMove, type IdeaMove } from "@/domain/wishlist";
import { useAdapters } from "@/hooks/use-adapters";
import { moveIdea } from "@/services/wishlist";
import { showErrorToast } from "@/store/toast";

export interface IdeaOrder {
  ideas: readonly Idea[];
  /** The number of moves that were reverted. */
  failureCount: number;
  /** Resolves to false when the write failed. */
  submitMove: (move: IdeaMove) => Promise<boolean>;
}

/** Shows a move until the next `storedIdeas` arrive, and reverts it when the write fails. */
export function useIdeaOrder(storedIdeas: readonly Idea[]): IdeaOrder {
  const adapters = useAdapters();
  const [pending, setPending] = useState<{ base: readonly Idea[]; changed: readonly Idea[] } | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const ideas = pending?.base === storedIdeas ? pending.changed : storedIdeas;

  function submitMove(move: IdeaMove): Promise<boolean> {
    setPending({ base: storedIdeas, changed: applyIdeaMove(ideas, move) });
    return moveIdea(adapters, move).then(
      () => true,
      (error: unknown) => {
        setPending(null);
        setFailureCount((count) => count + 1);
        showErrorToast(error, "Couldn’t move that idea, so it’s back where it was. Try again.");
        return false;
      },
    );
  }

  return { ideas, failureCount, submitMove };
}
