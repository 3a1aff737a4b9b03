import { getStyleLabels, type RecordFields } from "@/domain/record";
import { normalizeSearchText } from "@/domain/text";

/** Returns the text that a search matches by substring. The shape is absent because it matches by prefix. */
export function buildSearchText(record: RecordFields): string {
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
