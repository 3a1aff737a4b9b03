import type { IconName } from "@/components/ui/icon-names";
import type { NameTable } from "@/db/names";

interface NameLabels {
  title: string;
  noun: string;
  icon: IconName;
  emptyMessage: string;
}

export const NAME_LABELS: Record<NameTable, NameLabels> = {
  salons: {
    title: "Salons",
    noun: "salon",
    icon: "salon",
    emptyMessage: "Add a salon to a manicure and it shows up here, ready to rename or merge.",
  },
  tags: {
    title: "Tags",
    noun: "tag",
    icon: "tag",
    emptyMessage: "Tag a manicure or an idea and the tag shows up here, ready to rename or merge.",
  },
};
