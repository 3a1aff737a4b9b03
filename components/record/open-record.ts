import { router } from "expo-router";

export function openRecord(recordId: string): void {
  router.navigate({ pathname: "/record/[id]", params: { id: recordId } });
}
