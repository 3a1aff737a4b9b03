import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Text } from "@/components/ui/text";
import type { RecordDraft } from "@/domain/record-draft";

const NOTICES: Partial<Record<RecordDraft["origin"] | "restored", { icon: IconName; text: string }>> = {
  restored: { icon: "history", text: "Picking up where you left off." },
  "wear-again": { icon: "repeat", text: "Same look, new date. A new photo becomes the cover." },
  idea: { icon: "sparkles", text: "From your wishlist. Saving marks the idea as done." },
};

/** Says why the form opened with content that is not a saved record's. */
export function DraftNotice({ origin, isRestored }: { origin: RecordDraft["origin"]; isRestored: boolean }): ReactNode {
  const notice = NOTICES[isRestored ? "restored" : origin];
  return (
    notice && (
      <View className="flex-row items-center gap-2.5 rounded-2xl border-continuous bg-primary-tint px-4 py-2.5">
        <Icon name={notice.icon} size={20} color="primary" />
        <Text variant="subhead" className="flex-1">
          {notice.text}
        </Text>
      </View>
    )
  );
}
