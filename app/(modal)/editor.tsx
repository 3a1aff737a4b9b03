import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditorScreen } from "@/components/editor/editor-screen";
import type { EditorTarget } from "@/services/open-record-draft";

export default function EditorRoute(): ReactNode {
  const { recordId, draftId, sourceRecordId, ideaId } = useLocalSearchParams<EditorTarget>();
  return <EditorScreen target={{ recordId, draftId, sourceRecordId, ideaId }} />;
}
