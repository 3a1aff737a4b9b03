import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { IdeaEditorScreen } from "@/components/wishlist/idea-editor-screen";

export default function IdeaEditorRoute(): ReactNode {
  const { ideaId } = useLocalSearchParams<{ ideaId?: string }>();
  return <IdeaEditorScreen ideaId={ideaId} />;
}
