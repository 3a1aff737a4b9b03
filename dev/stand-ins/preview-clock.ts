import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { Adapters } from "@/adapters/adapters";

/** Returns a running clock that starts on `currentDate` (default: today) at the real time of day. */
export function createPreviewClock(currentDate: string | undefined): Adapters["clock"] {
  const offsetDays = currentDate ? differenceInCalendarDays(parseISO(currentDate), new Date()) : 0;
  return { getCurrentTime: () => addDays(new Date(), offsetDays) };
}
