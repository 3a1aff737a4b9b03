import { millisecondsInMinute } from "date-fns/constants";
import { startOfMinute } from "date-fns/startOfMinute";
import { useSyncExternalStore } from "react";
import { formatCalendarDate } from "@/domain/calendar-date";
import { useAdapters } from "@/hooks/use-adapters";
import { subscribeToForeground } from "@/hooks/use-foreground-effect";

/** Returns today's calendar date, and renders again when the day changes. */
export function useCurrentDate(): string {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToClock, () => formatCalendarDate(clock.getCurrentTime()));
}

/** Returns the start of the current minute, and renders again when the minute changes. */
export function useCurrentMinute(): Date {
  const { clock } = useAdapters();
  return new Date(useSyncExternalStore(subscribeToClock, () => startOfMinute(clock.getCurrentTime()).getTime()));
}

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, millisecondsInMinute);
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromForeground();
  };
}
