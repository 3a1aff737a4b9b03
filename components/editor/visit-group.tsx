import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { NameSheet } from "@/components/fields/name-sheet";
import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { addCalendarDays, formatDisplayDate } from "@/domain/calendar-date";
import type { NailEntry } from "@/domain/nail";
import { formatCount } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";
import { useCurrentDate } from "@/hooks/use-clock";
import { setDraftFields } from "@/store/record-draft";

interface VisitGroupProps {
  date: string;
  /** The capture date of an added photo. */
  suggestedDate: string | null;
  dateError: string | undefined;
  salonName: string | null;
  nails: readonly NailEntry[];
}

/** The Date, Salon and Nails rows. */
export function VisitGroup({ date, suggestedDate, dateError, salonName, nails }: VisitGroupProps): ReactNode {
  const { DatePicker } = useAdapters();
  const currentDate = useCurrentDate();
  const [openPicker, setOpenPicker] = useState<"date" | "salon" | null>(null);

  function closePicker(): void {
    setOpenPicker(null);
  }

  function selectDate(newDate: string): void {
    setDraftFields({ date: newDate });
    closePicker();
  }

  function selectSalon(name: string | null): undefined {
    setDraftFields({ salonName: name });
    closePicker();
  }

  return (
    <>
      <ListGroup>
        <View>
          <ListRow
            icon="calendar"
            title="Date"
            value={formatDateValue(date, currentDate)}
            onPress={() => setOpenPicker("date")}
          />
          {suggestedDate !== null && (
            <View className="-mt-1.5 items-start px-4 pb-1.5">
              <Chip
                icon="photo"
                label={`Use photo date: ${formatDisplayDate(suggestedDate, "medium")}`}
                onPress={() => selectDate(suggestedDate)}
              />
            </View>
          )}
          <FieldError message={dateError} className="px-4 pt-0 pb-3" />
        </View>
        <ListRow icon="salon" title="Salon" value={salonName ?? "None"} onPress={() => setOpenPicker("salon")} />
        <ListRow icon="hand" title="Nails" value={formatNailsValue(nails)} onPress={() => router.navigate("/nails")} />
      </ListGroup>
      {openPicker === "date" && (
        <DatePicker value={date} maximumDate={currentDate} onChange={selectDate} onDismiss={closePicker} />
      )}
      {openPicker === "salon" && (
        <NameSheet
          table="salons"
          selectedNames={salonName === null ? [] : [salonName]}
          onSelect={([name = null]) => selectSalon(name)}
          onDeselect={() => selectSalon(null)}
          onClose={closePicker}
        />
      )}
    </>
  );
}

function formatDateValue(date: string, currentDate: string): string {
  if (date === currentDate) {
    return "Today";
  }
  return date === addCalendarDays(currentDate, -1) ? "Yesterday" : formatDisplayDate(date, "medium");
}

function formatNailsValue(nails: readonly NailEntry[]): string {
  if (nails.length === 0) {
    return "Not set";
  }
  const noteCount = nails.filter((nail) => nail.note.trim() !== "").length;
  return noteCount === 0 ? `${nails.length} set` : `${nails.length} set · ${formatCount(noteCount, "note")}`;
}
