import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Pressable } from "@/components/ui/pressable";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { formatIdeaTitle, type Idea } from "@/domain/idea";
import { collapseWhitespace, truncateGraphemes } from "@/domain/text";

const MAX_SUMMARY_LENGTH = 140;

export interface IdeaItemProps {
  idea: Idea;
  /** `index` and `ideaCount` refer to the ideas that the section lists. */
  index: number;
  ideaCount: number;
  /** Adds the drag handle, which must be inside a `Sortable.Grid`, and the move actions. */
  isSortable: boolean;
  onReorder: (index: number) => void;
  onTogglePin: () => void;
}

interface IdeaButtonProps extends IdeaItemProps {
  className?: string;
  children: ReactNode;
}

/** Returns the start of the notes or the tags. A Next idea prefers its notes, and a Someday idea its tags. */
export function formatIdeaSummary({ pin, notes, tagNames }: Idea): string {
  const tags = tagNames.join(" · ");
  return truncateGraphemes(collapseWhitespace(pin === "next" ? notes || tags : tags || notes), MAX_SUMMARY_LENGTH);
}

/** Opens the idea, and has the move actions that screen readers use in place of the drag handle. */
export function IdeaButton(props: IdeaButtonProps): ReactNode {
  const { idea, index, ideaCount, isSortable, onReorder, className, children } = props;
  const actions = [
    { name: "moveUp", label: "Move up", targetIndex: index - 1 },
    { name: "moveDown", label: "Move down", targetIndex: index + 1 },
    { name: "moveToTop", label: "Move to top", targetIndex: 0 },
  ].filter(({ targetIndex }) => isSortable && targetIndex !== index && targetIndex >= 0 && targetIndex < ideaCount);

  function performAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (action) {
      onReorder(action.targetIndex);
      AccessibilityInfo.announceForAccessibility(`Moved to position ${action.targetIndex + 1} of ${ideaCount}`);
    }
  }

  return (
    <Pressable
      aria-label={[formatIdeaTitle(idea), formatIdeaSummary(idea)].filter(Boolean).join(", ")}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={(event) => performAction(event.nativeEvent.actionName)}
      onPress={() => openIdeaEditor(idea.id)}
      className={className}
    >
      {children}
    </Pressable>
  );
}
