import { router } from "expo-router";

/** Opens the idea or draft with `ideaId`, or a blank idea without it. */
export function openIdeaEditor(ideaId?: string): void {
  // Unlike `push`, `navigate` opens no second copy on a double tap.
  router.navigate({ pathname: "/idea-editor", params: ideaId === undefined ? {} : { ideaId } });
}
