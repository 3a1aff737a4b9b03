import type { Idea, IdeaPin } from "@/domain/idea";
import { createSearchMatcher } from "@/domain/text";

export interface IdeaMove {
  ideaId: string;
  pin: IdeaPin;
  /** The idea's index among the open ideas with `pin` after the move. An index past the end appends it. */
  index: number;
}

export function searchIdeas(ideas: readonly Idea[], query: string): Idea[] {
  const isMatch = createSearchMatcher(query);
  return ideas.filter(({ title, notes, tagNames }) => isMatch([title, notes, ...tagNames].join(" ")));
}

/** Returns the open `ideas` after `move`. Only the order among ideas with the same pin is significant. */
export function applyIdeaMove(ideas: readonly Idea[], { ideaId, pin, index }: IdeaMove): Idea[] {
  const movedIdeas = ideas.filter((idea) => idea.id === ideaId).map((idea) => ({ ...idea, pin }));
  const otherIdeas = ideas.filter((idea) => idea.id !== ideaId);
  const targetIdeas = otherIdeas.filter((idea) => idea.pin === pin);
  targetIdeas.splice(index, 0, ...movedIdeas);
  return [...targetIdeas, ...otherIdeas.filter((idea) => idea.pin !== pin)];
}
