import { router } from "expo-router";

export function openSalon(salonId: string): void {
  router.navigate({ pathname: "/salon/[id]", params: { id: salonId } });
}
