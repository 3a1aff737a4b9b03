import type { PolishColor } from "@/domain/color";
import type { NailEntry } from "@/domain/nail";
import { getStyleLabels, type RecordFields } from "@/domain/record";
import { normalizeSearchText } from "@/domain/text";

/** The values of a record that a search covers. */
export interface SearchableFields extends Pick<
  RecordFields,
  "salonName" | "technician" | "technique" | "notes" | "type" | "length" | "tagNames"
> {
  colors: readonly Pick<PolishColor, "brand" | "code">[];
  nails: readonly Pick<NailEntry, "note">[];
}

/** Returns the text that a search matches by substring. The shape is absent because it matches by prefix. */
export function buildSearchText(record: SearchableFields): string {
  const values = new Set([
    record.salonName ?? "",
    record.technician,
    record.technique,
    record.notes,
    ...getStyleLabels({ ...record, shape: null }),
    ...record.tagNames,
    ...record.colors.flatMap((color) => [color.brand, color.code]),
    ...record.nails.map((nail) => nail.note),
  ]);
  return normalizeSearchText([...values].join(" "));
}
